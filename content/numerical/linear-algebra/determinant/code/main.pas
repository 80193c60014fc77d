// Wyznacznik macierzy: oblicza go eliminacją Gaussa.
// Wejście: n, potem n wierszy po n liczb rzeczywistych.
// Wyjście: wyznacznik z sześcioma cyframi po kropce.
program Main;

{$mode objfpc}{$H+}

type
  TRow = array of Double;
  TMatrix = array of TRow;

// Nadpisuje podaną macierz.
function ComputeDeterminant(var A: TMatrix): Double;
var
  PivotRow, I, J, K: Integer;
  Multiplier: Double;
  Row: TRow;
begin
  Result := 1;
  for K := 0 to High(A) do
  begin
    PivotRow := K;
    for I := K + 1 to High(A) do
      if Abs(A[I, K]) > Abs(A[PivotRow, K]) then
        PivotRow := I;
    // Progu nie stosujemy: mały czynnik nie oznacza małego iloczynu.
    if A[PivotRow, K] = 0 then
      Exit(0);
    if PivotRow <> K then
    begin
      Row := A[K];
      A[K] := A[PivotRow];
      A[PivotRow] := Row;
      Result := -Result;
    end;
    Result := Result * A[K, K];
    // Odejmowanie wielokrotności wiersza zachowuje wyznacznik.
    for I := K + 1 to High(A) do
    begin
      Multiplier := A[I, K] / A[K, K];
      for J := K to High(A) do
        A[I, J] := A[I, J] - Multiplier * A[K, J];
    end;
  end;
end;

var
  N, I, J: Integer;
  A: TMatrix;
begin
  Read(N);
  SetLength(A, N, N);
  for I := 0 to N - 1 do
    for J := 0 to N - 1 do
      Read(A[I, J]);
  WriteLn(ComputeDeterminant(A):0:6);
end.
