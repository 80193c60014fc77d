// Kopiec binarny: kolejka priorytetowa wydająca najmniejszy klucz.
// Wejście: n, n kluczy, q, a potem q poleceń: push, pop, top, remove, change.
// Wyjście: minima dla pop i top, BRAK przy braku klucza, na końcu tablica.
program Main;

{$mode objfpc}{$H+}

uses
  SysUtils;

type
  TKeys = array of Int64;
  // Kopiec zajmuje Size początkowych komórek tablicy.
  TBinaryHeap = record
    Keys: TKeys;
    Size: Integer;
  end;

procedure SwapKeys(var First, Second: Int64);
var
  Key: Int64;
begin
  Key := First;
  First := Second;
  Second := Key;
end;

procedure SiftUp(var Keys: TKeys; I: Integer);
var
  Parent: Integer;
begin
  while I > 0 do
  begin
    Parent := (I - 1) div 2;
    if Keys[Parent] <= Keys[I] then
      Break;
    SwapKeys(Keys[I], Keys[Parent]);
    I := Parent;
  end;
end;

procedure SiftDown(var Keys: TKeys; N, I: Integer);
var
  Child: Integer;
begin
  while 2 * I + 1 < N do
  begin
    // Tylko mniejsze dziecko może stanąć nad swoim rodzeństwem.
    Child := 2 * I + 1;
    if (Child + 1 < N) and (Keys[Child + 1] < Keys[Child]) then
      Inc(Child);
    if Keys[I] <= Keys[Child] then
      Break;
    SwapKeys(Keys[I], Keys[Child]);
    I := Child;
  end;
end;

// Buduje kopiec od dołu, w czasie O(n).
function BuildHeap(const Keys: TKeys): TBinaryHeap;
var
  I: Integer;
begin
  Result.Keys := Copy(Keys);
  Result.Size := Length(Keys);
  for I := Result.Size div 2 - 1 downto 0 do
    SiftDown(Result.Keys, Result.Size, I);
end;

procedure Push(var Heap: TBinaryHeap; Key: Int64);
begin
  if Heap.Size = Length(Heap.Keys) then
    SetLength(Heap.Keys, 2 * Heap.Size + 1);
  Heap.Keys[Heap.Size] := Key;
  SiftUp(Heap.Keys, Heap.Size);
  Inc(Heap.Size);
end;

function GetTop(const Heap: TBinaryHeap): Int64;
begin
  if Heap.Size = 0 then
    raise Exception.Create('heap is empty');
  Result := Heap.Keys[0];
end;

function Pop(var Heap: TBinaryHeap): Int64;
begin
  Result := GetTop(Heap);
  Dec(Heap.Size);
  Heap.Keys[0] := Heap.Keys[Heap.Size];
  SiftDown(Heap.Keys, Heap.Size, 0);
end;

// Szuka klucza w czasie O(n); gdy go nie ma, zwraca -1.
function FindIndex(const Heap: TBinaryHeap; Key: Int64): Integer;
var
  I: Integer;
begin
  for I := 0 to Heap.Size - 1 do
    if Heap.Keys[I] = Key then
      Exit(I);
  Result := -1;
end;

// Zmiana i usunięcie wymagają indeksu istniejącego elementu.
procedure ChangeKey(var Heap: TBinaryHeap; I: Integer; Key: Int64);
begin
  Heap.Keys[I] := Key;
  // Najwyżej jedno z dwóch przesiewań coś przestawi.
  SiftUp(Heap.Keys, I);
  SiftDown(Heap.Keys, Heap.Size, I);
end;

procedure RemoveAt(var Heap: TBinaryHeap; I: Integer);
begin
  Dec(Heap.Size);
  if I < Heap.Size then
    ChangeKey(Heap, I, Heap.Keys[Heap.Size]);
end;

var
  Keys: TKeys = nil;
  Heap: TBinaryHeap;
  N, Q, I, Index: Integer;
  Line: string;
  Tokens: TStringArray;
begin
  Read(N);
  SetLength(Keys, N);
  for I := 0 to N - 1 do
    Read(Keys[I]);
  Heap := BuildHeap(Keys);

  ReadLn(Q);
  for I := 1 to Q do
  begin
    ReadLn(Line);
    Tokens := Line.Split([' '], TStringSplitOptions.ExcludeEmpty);
    if Tokens[0] = 'push' then
      Push(Heap, StrToInt64(Tokens[1]))
    else if (Tokens[0] = 'remove') or (Tokens[0] = 'change') then
    begin
      Index := FindIndex(Heap, StrToInt64(Tokens[1]));
      if Index < 0 then
        WriteLn('BRAK')
      else if Tokens[0] = 'remove' then
        RemoveAt(Heap, Index)
      else
        ChangeKey(Heap, Index, StrToInt64(Tokens[2]));
    end
    else if Heap.Size = 0 then
      WriteLn('BRAK')
    else if Tokens[0] = 'pop' then
      WriteLn(Pop(Heap))
    else
      WriteLn(GetTop(Heap));
  end;
  for I := 0 to Heap.Size - 1 do
  begin
    if I > 0 then
      Write(' ');
    Write(Heap.Keys[I]);
  end;
  WriteLn;
end.
