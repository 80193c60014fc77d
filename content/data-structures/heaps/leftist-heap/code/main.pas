// Kopiec lewicowy: kolejka priorytetowa ze scalaniem w czasie O(log n).
// Wejście: k, q, a potem q poleceń: push, push_all, pop, top, merge.
// Wyjście: minimum kopca albo BRAK dla każdego pop i top.
program Main;

{$mode objfpc}{$H+}

uses
  SysUtils;

type
  // Kopiec to wskaźnik na korzeń; pusty kopiec to nil.
  TLeftistHeap = ^TNode;
  TNode = record
    Key: Int64;
    Rank: Integer; // Liczba węzłów na prawej ścieżce.
    Left, Right: TLeftistHeap;
  end;

function CreateNode(Key: Int64): TLeftistHeap;
begin
  New(Result);
  Result^ := Default(TNode);
  Result^.Key := Key;
  Result^.Rank := 1;
end;

function GetRank(Node: TLeftistHeap): Integer;
begin
  if Node = nil then
    Result := 0
  else
    Result := Node^.Rank;
end;

function MergeTrees(A, B: TLeftistHeap): TLeftistHeap;
var
  Child: TLeftistHeap;
begin
  if A = nil then
    Exit(B);
  if B = nil then
    Exit(A);
  if B^.Key < A^.Key then
    Exit(MergeTrees(B, A));
  A^.Right := MergeTrees(A^.Right, B);
  // Krótsza droga do wolnego miejsca musi prowadzić w prawo.
  if GetRank(A^.Left) < GetRank(A^.Right) then
  begin
    Child := A^.Left;
    A^.Left := A^.Right;
    A^.Right := Child;
  end;
  A^.Rank := GetRank(A^.Right) + 1;
  Result := A;
end;

// Buduje kopiec z kluczy o indeksach [Start, Finish) w czasie liniowym.
function BuildTree(const Keys: array of Int64;
  Start, Finish: Integer): TLeftistHeap;
var
  Middle: Integer;
begin
  if Start = Finish then
    Exit(nil);
  if Finish - Start = 1 then
    Exit(CreateNode(Keys[Start]));
  Middle := (Start + Finish) div 2;
  Result := MergeTrees(BuildTree(Keys, Start, Middle),
    BuildTree(Keys, Middle, Finish));
end;

// Przejmuje węzły drugiego kopca i zostawia go pustym.
procedure Merge(var Heap, Other: TLeftistHeap);
begin
  if Heap = Other then
    Exit;
  Heap := MergeTrees(Heap, Other);
  Other := nil;
end;

procedure Push(var Heap: TLeftistHeap; Key: Int64);
begin
  Heap := MergeTrees(Heap, CreateNode(Key));
end;

procedure PushAll(var Heap: TLeftistHeap; const Keys: array of Int64);
begin
  Heap := MergeTrees(Heap, BuildTree(Keys, 0, Length(Keys)));
end;

function GetTop(Heap: TLeftistHeap): Int64;
begin
  if Heap = nil then
    raise Exception.Create('heap is empty');
  Result := Heap^.Key;
end;

function Pop(var Heap: TLeftistHeap): Int64;
var
  Root: TLeftistHeap;
begin
  Result := GetTop(Heap);
  Root := Heap;
  Heap := MergeTrees(Root^.Left, Root^.Right);
  Dispose(Root);
end;

// Lewa ścieżka bywa za długa na zwalnianie rekurencyjne.
procedure FreeHeap(var Heap: TLeftistHeap);
begin
  while Heap <> nil do
    Pop(Heap);
end;

var
  Heaps: array of TLeftistHeap = nil;
  Keys: array of Int64 = nil;
  K, Q, I, J, HeapIndex: Integer;
  Line: string;
  Tokens: TStringArray;
begin
  ReadLn(K, Q);
  SetLength(Heaps, K);
  for I := 1 to Q do
  begin
    ReadLn(Line);
    Tokens := Line.Split([' '], TStringSplitOptions.ExcludeEmpty);
    HeapIndex := StrToInt(Tokens[1]);
    if Tokens[0] = 'push' then
      Push(Heaps[HeapIndex], StrToInt64(Tokens[2]))
    else if Tokens[0] = 'push_all' then
    begin
      SetLength(Keys, StrToInt(Tokens[2]));
      for J := 0 to High(Keys) do
        Keys[J] := StrToInt64(Tokens[3 + J]);
      PushAll(Heaps[HeapIndex], Keys);
    end
    else if Tokens[0] = 'merge' then
      Merge(Heaps[HeapIndex], Heaps[StrToInt(Tokens[2])])
    else if Heaps[HeapIndex] = nil then
      WriteLn('BRAK')
    else if Tokens[0] = 'pop' then
      WriteLn(Pop(Heaps[HeapIndex]))
    else
      WriteLn(GetTop(Heaps[HeapIndex]));
  end;
  for I := 0 to K - 1 do
    FreeHeap(Heaps[I]);
end.
