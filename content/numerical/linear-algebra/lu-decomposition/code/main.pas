// Rozkład LU: znajduje PA = LU i rozwiązuje wiele układów Ax = b.
// Wejście: n i q, potem n wierszy macierzy A oraz q wektorów b.
// Wyjście: permutacja, wspólna tablica L i U oraz q rozwiązań albo BRAK.
program Main;

{$mode objfpc}{$H+}

const
  // Względny próg zera, z zapasem na narastanie błędów zaokrągleń.
  Epsilon = 1e-11;

type
  TVector = array of Double;
  TMatrix = array of TVector;
  TPermutation = array of Integer;

// Próg zera każdej kolumny, proporcjonalny do jej największego modułu.
function ComputeTolerances(const A: TMatrix): TVector;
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

// Zastępuje macierz czynnikami: L pod przekątną, U na niej i nad nią.
// Dla macierzy osobliwej zwraca `False`.
function DecomposeLu(var A: TMatrix; out Permutation: TPermutation): Boolean;
var
  R, Index, I, J, K: Integer;
  Row, Tolerances: TVector;
begin
  Permutation := nil;
  SetLength(Permutation, Length(A));
  for I := 0 to High(A) do
    Permutation[I] := I;
  Tolerances := ComputeTolerances(A);
  for K := 0 to High(A) do
  begin
    R := K;
    for I := K + 1 to High(A) do
      if Abs(A[I, K]) > Abs(A[R, K]) then
        R := I;
    if Abs(A[R, K]) <= Tolerances[K] then
      Exit(False);
    // Zamieniamy całe wiersze, razem z zapisanymi mnożnikami.
    Row := A[K];
    A[K] := A[R];
    A[R] := Row;
    Index := Permutation[K];
    Permutation[K] := Permutation[R];
    Permutation[R] := Index;
    for I := K + 1 to High(A) do
    begin
      A[I, K] := A[I, K] / A[K, K];
      for J := K + 1 to High(A) do
        A[I, J] := A[I, J] - A[I, K] * A[K, J];
    end;
  end;
  Result := True;
end;

function SolveSystem(const Lu: TMatrix; const Permutation: TPermutation;
  const B: TVector): TVector;
var
  I, J: Integer;
  X: TVector = nil;
begin
  SetLength(X, Length(B));
  // W przód: Ly = Pb. Wektor y powstaje w tablicy X.
  for I := 0 to High(X) do
  begin
    X[I] := B[Permutation[I]];
    for J := 0 to I - 1 do
      X[I] := X[I] - Lu[I, J] * X[J];
  end;
  // Wstecz: Ux = y.
  for I := High(X) downto 0 do
  begin
    for J := I + 1 to High(X) do
      X[I] := X[I] - Lu[I, J] * X[J];
    X[I] := X[I] / Lu[I, I];
  end;
  Result := X;
end;

function ReadVector(N: Integer): TVector;
var
  I: Integer;
begin
  Result := nil;
  SetLength(Result, N);
  for I := 0 to N - 1 do
    Read(Result[I]);
end;

procedure PrintVector(const Vector: TVector);
var
  I: Integer;
begin
  for I := 0 to High(Vector) - 1 do
    Write(Vector[I]:0:6, ' ');
  WriteLn(Vector[High(Vector)]:0:6);
end;

var
  N, Q, I: Integer;
  A: TMatrix;
  Permutation: TPermutation;
begin
  Read(N, Q);
  SetLength(A, N);
  for I := 0 to N - 1 do
    A[I] := ReadVector(N);
  if DecomposeLu(A, Permutation) then
  begin
    for I := 0 to N - 2 do
      Write(Permutation[I], ' ');
    WriteLn(Permutation[N - 1]);
    for I := 0 to N - 1 do
      PrintVector(A[I]);
    for I := 1 to Q do
      PrintVector(SolveSystem(A, Permutation, ReadVector(N)));
  end
  else
    WriteLn('BRAK');
end.
