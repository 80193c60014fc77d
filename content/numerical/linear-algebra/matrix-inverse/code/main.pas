// Macierz odwrotna: wyznacza ją metodą Gaussa-Jordana.
// Wejście: n, potem n wierszy po n liczb rzeczywistych.
// Wyjście: wiersze macierzy odwrotnej albo BRAK dla macierzy osobliwej.
program Main;

{$mode objfpc}{$H+}

const
  // Względny próg zera, z zapasem na narastanie błędów zaokrągleń.
  Epsilon = 1e-11;

type
  TRow = array of Double;
  TMatrix = array of TRow;

// Próg zera każdej kolumny, proporcjonalny do jej największego modułu.
function ComputeTolerances(const A: TMatrix): TRow;
var
  I, J: Integer;
  Largest: Double;
begin
  Result := nil;
  SetLength(Result, Length(A[0]));
  for J := 0 to High(Result) do
  begin
    Largest := 0;
    for I := 0 to High(A) do
      if Abs(A[I, J]) > Largest then
        Largest := Abs(A[I, J]);
    Result[J] := Epsilon * Largest;
  end;
end;

// Dla macierzy osobliwej zwraca `False`.
function InvertMatrix(const Matrix: TMatrix; out Inverse: TMatrix): Boolean;
var
  N, PivotRow, I, J, K: Integer;
  Pivot, Multiplier: Double;
  A: TMatrix = nil;
  Row, Tolerances: TRow;
begin
  Inverse := nil;
  N := Length(Matrix);
  // Z prawej strony dopisujemy macierz jednostkową.
  SetLength(A, N, 2 * N);
  for I := 0 to N - 1 do
  begin
    for J := 0 to N - 1 do
      A[I, J] := Matrix[I, J];
    A[I, N + I] := 1;
  end;
  Tolerances := ComputeTolerances(Matrix);
  for K := 0 to N - 1 do
  begin
    PivotRow := K;
    for I := K + 1 to N - 1 do
      if Abs(A[I, K]) > Abs(A[PivotRow, K]) then
        PivotRow := I;
    Pivot := A[PivotRow, K];
    if Abs(Pivot) <= Tolerances[K] then
      Exit(False);
    Row := A[K];
    A[K] := A[PivotRow];
    A[PivotRow] := Row;
    for J := K to 2 * N - 1 do
      A[K, J] := A[K, J] / Pivot;
    // Zerujemy kolumnę zarówno pod przekątną, jak i nad nią.
    for I := 0 to N - 1 do
      if I <> K then
      begin
        Multiplier := A[I, K];
        for J := K to 2 * N - 1 do
          A[I, J] := A[I, J] - Multiplier * A[K, J];
      end;
  end;
  SetLength(Inverse, N);
  for I := 0 to N - 1 do
    Inverse[I] := Copy(A[I], N, N);
  Result := True;
end;

var
  N, I, J: Integer;
  Matrix, Inverse: TMatrix;
  Row: TRow;
begin
  Read(N);
  SetLength(Matrix, N, N);
  for I := 0 to N - 1 do
    for J := 0 to N - 1 do
      Read(Matrix[I, J]);
  if not InvertMatrix(Matrix, Inverse) then
    WriteLn('BRAK')
  else
    for Row in Inverse do
    begin
      for J := 0 to N - 2 do
        Write(Row[J]:0:6, ' ');
      WriteLn(Row[N - 1]:0:6);
    end;
end.
