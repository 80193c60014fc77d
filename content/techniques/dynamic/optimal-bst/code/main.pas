// Optymalne drzewo poszukiwań z przyspieszeniem Knutha.
// Wejście: n, a potem częstości kluczy 0, 1, ..., n - 1.
// Wyjście: najmniejszy koszt, a pod nim klucze drzewa w kolejności preorder.
program Main;

{$mode objfpc}{$H+}

type
  TKeys = array of Integer;
  TRoots = array of array of Integer;
  TSearchTree = record
    Cost: Int64;
    Preorder: TKeys;
  end;

procedure CollectPreorder(const Roots: TRoots; I, J: Integer;
  var Preorder: TKeys);
var
  Root: Integer;
begin
  if I < J then
  begin
    Root := Roots[I, J];
    Insert(Root, Preorder, Length(Preorder));
    CollectPreorder(Roots, I, Root, Preorder);
    CollectPreorder(Roots, Root + 1, J, Preorder);
  end;
end;

function FindOptimalBst(const Frequencies: array of Integer): TSearchTree;
var
  PrefixSums: array of Int64;
  Costs: array of array of Int64;
  Roots: TRoots;
  N, RangeLength, I, J, K: Integer;
  Weight, Cost: Int64;
begin
  N := Length(Frequencies);
  SetLength(PrefixSums, N + 1);
  // Pole [I, J] opisuje drzewo z kluczy od I do J - 1.
  SetLength(Costs, N + 1, N + 1);
  SetLength(Roots, N + 1, N + 1);
  for I := 0 to N - 1 do
  begin
    PrefixSums[I + 1] := PrefixSums[I] + Frequencies[I];
    Costs[I, I + 1] := Frequencies[I];
    Roots[I, I + 1] := I;
  end;
  for RangeLength := 2 to N do
    for I := 0 to N - RangeLength do
    begin
      J := I + RangeLength;
      Weight := PrefixSums[J] - PrefixSums[I];
      Costs[I, J] := High(Int64);
      // Korzeń leży między korzeniami przedziałów krótszych o klucz.
      for K := Roots[I, J - 1] to Roots[I + 1, J] do
      begin
        Cost := Weight + Costs[I, K] + Costs[K + 1, J];
        if Cost < Costs[I, J] then
        begin
          Costs[I, J] := Cost;
          Roots[I, J] := K;
        end;
      end;
    end;
  Result.Cost := Costs[0, N];
  Result.Preorder := nil;
  CollectPreorder(Roots, 0, N, Result.Preorder);
end;

var
  Frequencies: array of Integer;
  N, I: Integer;
  Tree: TSearchTree;
begin
  Read(N);
  SetLength(Frequencies, N);
  for I := 0 to N - 1 do
    Read(Frequencies[I]);

  Tree := FindOptimalBst(Frequencies);

  WriteLn(Tree.Cost);
  for I := 0 to N - 1 do
  begin
    if I > 0 then
      Write(' ');
    Write(Tree.Preorder[I]);
  end;
  WriteLn;
end.
