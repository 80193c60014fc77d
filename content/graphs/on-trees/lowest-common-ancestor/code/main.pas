// Najniższy wspólny przodek metodą skoków binarnych. Korzeń ma numer 0.
// Wejście: n i q, rodzice wierzchołków od 1 do n - 1, a potem q par u v.
// Wyjście: dla każdej pary jej najniższy wspólny przodek.
program Main;

{$mode objfpc}{$H+}

uses
  Math;

const
  Unknown = -1;

type
  TIntegers = array of Integer;
  TLowestCommonAncestor = record
    Depths: TIntegers;
    // Wiersz K podaje przodków leżących 2^K poziomów wyżej.
    Ancestors: array of TIntegers;
  end;

function ComputeDepths(const Parents: TIntegers): TIntegers;
var
  // Na stosie czekają wierzchołki o nieznanej jeszcze głębokości.
  Stack: TIntegers;
  StackSize, Start, V, I: Integer;
begin
  Result := nil;
  SetLength(Result, Length(Parents));
  Result[0] := 0;
  for V := 1 to High(Parents) do
    Result[V] := Unknown;
  Stack := nil;
  SetLength(Stack, Length(Parents));
  for Start := 0 to High(Parents) do
  begin
    StackSize := 0;
    V := Start;
    while Result[V] = Unknown do
    begin
      Stack[StackSize] := V;
      Inc(StackSize);
      V := Parents[V];
    end;
    for I := StackSize - 1 downto 0 do
      Result[Stack[I]] := Result[Parents[Stack[I]]] + 1;
  end;
end;

// Korzeń musi być własnym rodzicem: Parents[0] = 0.
function CreateTree(const Parents: TIntegers): TLowestCommonAncestor;
var
  Previous: TIntegers;
  Height, RowCount, K, V: Integer;
begin
  Result := Default(TLowestCommonAncestor);
  Result.Depths := ComputeDepths(Parents);
  Height := MaxIntValue(Result.Depths);
  RowCount := 1;
  while (1 shl RowCount) <= Height do
    Inc(RowCount);
  SetLength(Result.Ancestors, RowCount, Length(Parents));
  Result.Ancestors[0] := Copy(Parents);
  for K := 1 to RowCount - 1 do
  begin
    Previous := Result.Ancestors[K - 1];
    for V := 0 to High(Parents) do
      Result.Ancestors[K][V] := Previous[Previous[V]];
  end;
end;

function FindLca(const Tree: TLowestCommonAncestor; U, V: Integer): Integer;
var
  K: Integer;
begin
  if Tree.Depths[U] < Tree.Depths[V] then
    Exit(FindLca(Tree, V, U));
  for K := High(Tree.Ancestors) downto 0 do
    if Tree.Depths[U] - Tree.Depths[V] >= (1 shl K) then
      U := Tree.Ancestors[K][U];
  if U = V then
    Exit(U);
  // Pomijamy skoki kończące się spotkaniem, bo mogłyby minąć cel.
  for K := High(Tree.Ancestors) downto 0 do
    if Tree.Ancestors[K][U] <> Tree.Ancestors[K][V] then
    begin
      U := Tree.Ancestors[K][U];
      V := Tree.Ancestors[K][V];
    end;
  Result := Tree.Ancestors[0][U];
end;

var
  Parents: TIntegers;
  Tree: TLowestCommonAncestor;
  N, Q, I, U, V: Integer;
begin
  Read(N, Q);
  SetLength(Parents, N);
  Parents[0] := 0;
  for V := 1 to N - 1 do
    Read(Parents[V]);

  Tree := CreateTree(Parents);
  for I := 1 to Q do
  begin
    Read(U, V);
    WriteLn(FindLca(Tree, U, V));
  end;
end.
