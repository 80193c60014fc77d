// Algorytm Strassena: mnoży dwie macierze kwadratowe liczb całkowitych.
// Wejście: n, a potem n wierszy macierzy A i n wierszy macierzy B.
// Wyjście: n wierszy iloczynu AB.
program Main;

{$mode objfpc}{$H+}

uses
  Math;

const
  // Bloki o takim lub mniejszym boku taniej jest mnożyć z definicji.
  Threshold = 16;

type
  TMatrix = array of array of Int64;

function CreateMatrix(Size: Integer): TMatrix;
begin
  Result := nil;
  SetLength(Result, Size, Size);
end;

operator +(const A, B: TMatrix): TMatrix;
var
  I, J: Integer;
begin
  Result := CreateMatrix(Length(A));
  for I := 0 to High(A) do
    for J := 0 to High(A) do
      Result[I, J] := A[I, J] + B[I, J];
end;

operator -(const A, B: TMatrix): TMatrix;
var
  I, J: Integer;
begin
  Result := CreateMatrix(Length(A));
  for I := 0 to High(A) do
    for J := 0 to High(A) do
      Result[I, J] := A[I, J] - B[I, J];
end;

function MultiplyNaive(const A, B: TMatrix): TMatrix;
var
  I, J, K: Integer;
begin
  Result := CreateMatrix(Length(A));
  for I := 0 to High(A) do
    for K := 0 to High(A) do
      for J := 0 to High(A) do
        Inc(Result[I, J], A[I, K] * B[K, J]);
end;

// Część bloku wystającą poza macierz wypełnia zerami.
function CopyBlock(const Matrix: TMatrix; Top, Left, Size: Integer): TMatrix;
var
  I, J: Integer;
begin
  Result := CreateMatrix(Size);
  for I := 0 to Min(Size - 1, High(Matrix) - Top) do
    for J := 0 to Min(Size - 1, High(Matrix) - Left) do
      Result[I, J] := Matrix[Top + I, Left + J];
end;

function JoinBlocks(const C11, C12, C21, C22: TMatrix): TMatrix;
var
  Half, I, J: Integer;
begin
  Half := Length(C11);
  Result := CreateMatrix(2 * Half);
  for I := 0 to Half - 1 do
    for J := 0 to Half - 1 do
    begin
      Result[I, J] := C11[I, J];
      Result[I, Half + J] := C12[I, J];
      Result[Half + I, J] := C21[I, J];
      Result[Half + I, Half + J] := C22[I, J];
    end;
end;

// Bok obu macierzy musi być potęgą dwójki.
function MultiplyBlocks(const A, B: TMatrix): TMatrix;
var
  A11, A12, A21, A22, B11, B12, B21, B22: TMatrix;
  M1, M2, M3, M4, M5, M6, M7: TMatrix;
  Half: Integer;
begin
  if Length(A) <= Threshold then
    Exit(MultiplyNaive(A, B));
  Half := Length(A) div 2;
  A11 := CopyBlock(A, 0, 0, Half);
  A12 := CopyBlock(A, 0, Half, Half);
  A21 := CopyBlock(A, Half, 0, Half);
  A22 := CopyBlock(A, Half, Half, Half);
  B11 := CopyBlock(B, 0, 0, Half);
  B12 := CopyBlock(B, 0, Half, Half);
  B21 := CopyBlock(B, Half, 0, Half);
  B22 := CopyBlock(B, Half, Half, Half);

  M1 := MultiplyBlocks(A11 + A22, B11 + B22);
  M2 := MultiplyBlocks(A21 + A22, B11);
  M3 := MultiplyBlocks(A11, B12 - B22);
  M4 := MultiplyBlocks(A22, B21 - B11);
  M5 := MultiplyBlocks(A11 + A12, B22);
  M6 := MultiplyBlocks(A21 - A11, B11 + B12);
  M7 := MultiplyBlocks(A12 - A22, B21 + B22);

  Result := JoinBlocks(M1 + M4 - M5 + M7, M3 + M5, M2 + M4, M1 - M2 + M3 + M6);
end;

function Strassen(const A, B: TMatrix): TMatrix;
var
  PaddedA, PaddedB: TMatrix;
  Size: Integer;
begin
  // Dopisane zera nie zmieniają lewego górnego rogu iloczynu.
  Size := 1;
  while Size < Length(A) do
    Size := Size * 2;
  PaddedA := CopyBlock(A, 0, 0, Size);
  PaddedB := CopyBlock(B, 0, 0, Size);
  Result := CopyBlock(MultiplyBlocks(PaddedA, PaddedB), 0, 0, Length(A));
end;

function ReadMatrix(N: Integer): TMatrix;
var
  I, J: Integer;
begin
  Result := CreateMatrix(N);
  for I := 0 to N - 1 do
    for J := 0 to N - 1 do
      Read(Result[I, J]);
end;

var
  A, B, C: TMatrix;
  N, I, J: Integer;
begin
  Read(N);
  A := ReadMatrix(N);
  B := ReadMatrix(N);
  C := Strassen(A, B);
  for I := 0 to N - 1 do
  begin
    for J := 0 to N - 2 do
      Write(C[I, J], ' ');
    WriteLn(C[I, N - 1]);
  end;
end.
