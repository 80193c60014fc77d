// Algorytm Euklidesa: oblicza największy wspólny dzielnik.
// Wejście: dwie liczby całkowite a i b.
// Wyjście: NWD(a, b) z wersji iteracyjnej, a pod nim z rekurencyjnej.
program Main;

{$mode objfpc}{$H+}

function EuclidGcd(A, B: Int64): Int64;
var
  Remainder: Int64;
begin
  // Przejście od pary (a, b) do (b, a mod b) nie zmienia NWD.
  while B <> 0 do
  begin
    Remainder := A mod B;
    A := B;
    B := Remainder;
  end;
  // Dla ujemnych danych w A może zostać NWD ze znakiem minus.
  Result := Abs(A);
end;

function EuclidGcdRecursive(A, B: Int64): Int64;
begin
  if B = 0 then
    Result := Abs(A)
  else
    Result := EuclidGcdRecursive(B, A mod B);
end;

var
  A, B: Int64;
begin
  Read(A, B);
  WriteLn(EuclidGcd(A, B));
  WriteLn(EuclidGcdRecursive(A, B));
end.
