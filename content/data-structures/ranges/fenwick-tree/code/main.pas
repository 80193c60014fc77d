// Drzewo potęgowe: zmiana elementu i suma przedziału w czasie O(log n).
// Wejście: n i q, n liczb, a potem q operacji: 0 p x (dodaj) lub 1 l r.
// Wyjście: dla każdego zapytania suma przedziału [l, r).
program Main;

{$mode objfpc}{$H+}

type
  // Komórka I to suma ostatnich I and -I elementów przed indeksem I.
  TFenwickTree = array of Int64;

function CreateTree(const Values: array of Int64): TFenwickTree;
var
  I, Parent: Integer;
begin
  Result := nil;
  SetLength(Result, Length(Values) + 1);
  for I := 1 to High(Result) do
  begin
    Inc(Result[I], Values[I - 1]);
    // Suma bloku I jest już gotowa, więc przekazujemy ją rodzicowi.
    Parent := I + (I and -I);
    if Parent <= High(Result) then
      Inc(Result[Parent], Result[I]);
  end;
end;

procedure AddValue(var Tree: TFenwickTree; Index: Integer; Delta: Int64);
var
  I: Integer;
begin
  // Elementy liczymy od 0, a komórki drzewa od 1.
  I := Index + 1;
  while I <= High(Tree) do
  begin
    Inc(Tree[I], Delta);
    Inc(I, I and -I);
  end;
end;

function SumPrefix(const Tree: TFenwickTree; PrefixLength: Integer): Int64;
var
  I: Integer;
begin
  Result := 0;
  I := PrefixLength;
  while I > 0 do
  begin
    Inc(Result, Tree[I]);
    Dec(I, I and -I);
  end;
end;

function SumRange(const Tree: TFenwickTree; Left, Right: Integer): Int64;
begin
  Result := SumPrefix(Tree, Right) - SumPrefix(Tree, Left);
end;

var
  Values: array of Int64;
  Tree: TFenwickTree;
  N, Q, I, Command, Index, Left, Right: Integer;
  Delta: Int64;
begin
  Read(N, Q);
  SetLength(Values, N);
  for I := 0 to N - 1 do
    Read(Values[I]);
  Tree := CreateTree(Values);

  for I := 1 to Q do
  begin
    Read(Command);
    if Command = 0 then
    begin
      Read(Index, Delta);
      AddValue(Tree, Index, Delta);
    end
    else
    begin
      Read(Left, Right);
      WriteLn(SumRange(Tree, Left, Right));
    end;
  end;
end.
