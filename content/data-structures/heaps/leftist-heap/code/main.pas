// Kopiec lewicowy: kolejka priorytetowa ze scalaniem w czasie O(log n).
// Wejście: k, q, a potem q poleceń: push a x, pop a, top a, merge a b.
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

// Przejmuje węzły drugiego kopca i zostawia go pustym.
procedure Merge(var Heap, Other: TLeftistHeap);
begin
  if Heap = Other then
    Exit;
  Heap := MergeTrees(Heap, Other);
  Other := nil;
end;

procedure Push(var Heap: TLeftistHeap; Key: Int64);
var
  Node: TLeftistHeap;
begin
  New(Node);
  Node^ := Default(TNode);
  Node^.Key := Key;
  Node^.Rank := 1;
  Heap := MergeTrees(Heap, Node);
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
  K, Q, I, HeapIndex: Integer;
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
