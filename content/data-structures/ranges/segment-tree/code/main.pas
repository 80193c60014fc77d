// Drzewo przedziałowe dla dowolnego działania łącznego, tutaj dla sumy.
// Wejście: n i q, n liczb, a potem q operacji: 0 p x (dodaj) lub 1 l r.
// Wyjście: dla każdego zapytania suma przedziału [l, r).
program Main;

{$mode objfpc}{$H+}

type
  TCombine = function(A, B: Int64): Int64;
  // Korzeń ma numer 1, a liście zajmują drugą połowę tablicy.
  TSegmentTree = record
    Nodes: array of Int64;
    LeafCount: Integer;
    Combine: TCombine;
    Identity: Int64;
  end;

procedure UpdateNode(var Tree: TSegmentTree; V: Integer);
begin
  Tree.Nodes[V] := Tree.Combine(Tree.Nodes[2 * V], Tree.Nodes[2 * V + 1]);
end;

// Działanie Combine musi być łączne, a Identity neutralne.
function CreateTree(const Values: array of Int64; Combine: TCombine;
  Identity: Int64): TSegmentTree;
var
  I, V: Integer;
begin
  Result := Default(TSegmentTree);
  Result.Combine := Combine;
  Result.Identity := Identity;
  Result.LeafCount := 1;
  while Result.LeafCount < Length(Values) do
    Result.LeafCount := 2 * Result.LeafCount;
  SetLength(Result.Nodes, 2 * Result.LeafCount);
  for I := 0 to High(Values) do
    Result.Nodes[Result.LeafCount + I] := Values[I];
  for I := Length(Values) to Result.LeafCount - 1 do
    Result.Nodes[Result.LeafCount + I] := Identity;
  for V := Result.LeafCount - 1 downto 1 do
    UpdateNode(Result, V);
end;

function GetValue(const Tree: TSegmentTree; Index: Integer): Int64;
begin
  Result := Tree.Nodes[Tree.LeafCount + Index];
end;

procedure SetValue(var Tree: TSegmentTree; Index: Integer; Value: Int64);
var
  V: Integer;
begin
  V := Tree.LeafCount + Index;
  Tree.Nodes[V] := Value;
  while V > 1 do
  begin
    V := V div 2;
    UpdateNode(Tree, V);
  end;
end;

function QueryRange(const Tree: TSegmentTree; Left, Right: Integer): Int64;
var
  I, J: Integer;
  LeftResult, RightResult: Int64;
begin
  // Dwa wyniki częściowe zachowują kolejność argumentów działania.
  LeftResult := Tree.Identity;
  RightResult := Tree.Identity;
  I := Tree.LeafCount + Left;
  J := Tree.LeafCount + Right;
  // Do policzenia zostają węzły od I do J - 1.
  while I < J do
  begin
    if Odd(I) then
    begin
      LeftResult := Tree.Combine(LeftResult, Tree.Nodes[I]);
      Inc(I);
    end;
    if Odd(J) then
    begin
      Dec(J);
      RightResult := Tree.Combine(Tree.Nodes[J], RightResult);
    end;
    I := I div 2;
    J := J div 2;
  end;
  Result := Tree.Combine(LeftResult, RightResult);
end;

function AddValues(A, B: Int64): Int64;
begin
  Result := A + B;
end;

var
  Values: array of Int64;
  Tree: TSegmentTree;
  N, Q, I, Command, Index, Left, Right: Integer;
  Delta: Int64;
begin
  Read(N, Q);
  SetLength(Values, N);
  for I := 0 to N - 1 do
    Read(Values[I]);
  Tree := CreateTree(Values, @AddValues, 0);

  for I := 1 to Q do
  begin
    Read(Command);
    if Command = 0 then
    begin
      Read(Index, Delta);
      SetValue(Tree, Index, GetValue(Tree, Index) + Delta);
    end
    else
    begin
      Read(Left, Right);
      WriteLn(QueryRange(Tree, Left, Right));
    end;
  end;
end.
