// Algorytm Hoare'a: znajduje liczbę, która po posortowaniu ma indeks k.
// Wejście: n i q, potem n liczb oraz q indeksów k, 0 <= k < n.
// Wyjście: znaleziona liczba dla każdego k, w osobnym wierszu.
program Main;

{$mode objfpc}{$H+}

const
  DefaultSeed = 1;

procedure SwapValues(var First, Second: Integer);
var
  Saved: Integer;
begin
  Saved := First;
  First := Second;
  Second := Saved;
end;

// Dzieli [Left, Right) na liczby mniejsze od Pivot, równe i większe.
procedure PartitionRange(var Values: array of Integer;
  Left, Right, Pivot: Integer; out EqualStart, LargerStart: Integer);
var
  I: Integer;
begin
  EqualStart := Left;
  LargerStart := Right;
  I := Left;
  while I < LargerStart do
    if Values[I] < Pivot then
    begin
      SwapValues(Values[I], Values[EqualStart]);
      Inc(EqualStart);
      Inc(I);
    end
    else if Values[I] > Pivot then
    begin
      // Zamiana przynosi niezbadaną liczbę, więc I stoi w miejscu.
      Dec(LargerStart);
      SwapValues(Values[I], Values[LargerStart]);
    end
    else
      Inc(I);
end;

// Przestawia tablicę. Losuje generatorem Lehmera; 0 < Seed < 2^31 - 1.
function Quickselect(var Values: array of Integer; K, Seed: Integer): Integer;
var
  State: Int64;
  Left, Right, Pivot, EqualStart, LargerStart: Integer;
begin
  State := Seed;
  Left := 0;
  Right := Length(Values);
  // Indeks K przez cały czas leży w [Left, Right).
  while True do
  begin
    State := State * 48271 mod 2147483647;
    Pivot := Values[Left + State mod (Right - Left)];
    PartitionRange(Values, Left, Right, Pivot, EqualStart, LargerStart);
    if K < EqualStart then
      Right := EqualStart
    else if K >= LargerStart then
      Left := LargerStart
    else
      Exit(Pivot);
  end;
end;

var
  Values: array of Integer;
  Count, QueryCount, K, I: Integer;
begin
  Read(Count, QueryCount);
  SetLength(Values, Count);
  for I := 0 to Count - 1 do
    Read(Values[I]);

  for I := 1 to QueryCount do
  begin
    Read(K);
    WriteLn(Quickselect(Values, K, DefaultSeed));
  end;
end.
