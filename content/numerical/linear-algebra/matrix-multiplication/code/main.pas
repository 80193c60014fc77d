// Mnożenie macierzy: oblicza iloczyn dwóch macierzy liczb całkowitych.
// Wejście: n, m, p, potem wierszami macierze A (n x m) i B (m x p).
// Wyjście: iloczyn AB, n wierszy po p liczb.
program Main;

{$mode objfpc}{$H+}

type
  TMatrix = array of array of Int64;

function MultiplyMatrices(const A, B: TMatrix): TMatrix;
var
  I, J, K: Integer;
  Sum: Int64;
begin
  Result := nil;
  SetLength(Result, Length(A), Length(B[0]));
  for I := 0 to High(A) do
    for J := 0 to High(B[0]) do
    begin
      // Indeks K biegnie wzdłuż wiersza A i w dół kolumny B.
      Sum := 0;
      for K := 0 to High(B) do
        Sum := Sum + A[I, K] * B[K, J];
      Result[I, J] := Sum;
    end;
end;

function ReadMatrix(RowCount, ColumnCount: Integer): TMatrix;
var
  I, J: Integer;
begin
  Result := nil;
  SetLength(Result, RowCount, ColumnCount);
  for I := 0 to RowCount - 1 do
    for J := 0 to ColumnCount - 1 do
      Read(Result[I, J]);
end;

var
  N, M, P, I, J: Integer;
  A, B, C: TMatrix;
begin
  Read(N, M, P);
  A := ReadMatrix(N, M);
  B := ReadMatrix(M, P);
  C := MultiplyMatrices(A, B);
  for I := 0 to N - 1 do
  begin
    for J := 0 to P - 2 do
      Write(C[I, J], ' ');
    WriteLn(C[I, P - 1]);
  end;
end.
