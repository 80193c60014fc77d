// Metody Jacobiego i Gaussa-Seidla: iteracyjnie rozwiązują układ Ax = b.
// Wejście: n, dokładność, limit iteracji, a potem n wierszy macierzy [A | b].
// Wyjście: dla każdej z metod liczba iteracji i niewiadome albo BRAK.
program Main;

{$mode objfpc}{$H+}

uses
  Math;

const
  // Większa zmiana oznacza rozbieżność: przerywamy przed przepełnieniem.
  DivergenceLimit = 1e100;
  NotConverged = -1;

type
  TVector = array of Double;
  TMatrix = array of TVector;
  TIterativeMethod = (Jacobi, GaussSeidel);

// Zapisuje przybliżenie w X. Zwraca liczbę iteracji albo `NotConverged`.
function SolveIteratively(Method: TIterativeMethod; const A: TMatrix;
  const B: TVector; Tolerance: Double; MaxIterations: Integer;
  out X: TVector): Integer;
var
  Source: TVector;
  Iteration, I, J: Integer;
  MaxChange, Total, Value: Double;
begin
  X := nil;
  for I := 0 to High(B) do
    if A[I, I] = 0 then
      Exit(NotConverged);
  SetLength(X, Length(B));
  for Iteration := 1 to MaxIterations do
  begin
    // Jacobi czyta kopię sprzed iteracji, a Gauss-Seidel bieżące X.
    if Method = Jacobi then
      Source := Copy(X)
    else
      Source := X;
    MaxChange := 0;
    for I := 0 to High(X) do
    begin
      Total := 0;
      for J := 0 to High(X) do
        if J <> I then
          Total := Total + A[I, J] * Source[J];
      Value := (B[I] - Total) / A[I, I];
      MaxChange := Max(MaxChange, Abs(Value - X[I]));
      if MaxChange > DivergenceLimit then
        Exit(NotConverged);
      X[I] := Value;
    end;
    if MaxChange < Tolerance then
      Exit(Iteration);
  end;
  Result := NotConverged;
end;

var
  A: TMatrix;
  B, X: TVector;
  Method: TIterativeMethod;
  N, MaxIterations, IterationCount, I, J: Integer;
  Tolerance, Value: Double;
begin
  Read(N, Tolerance, MaxIterations);
  SetLength(A, N, N);
  SetLength(B, N);
  for I := 0 to N - 1 do
  begin
    for J := 0 to N - 1 do
      Read(A[I, J]);
    Read(B[I]);
  end;
  for Method in TIterativeMethod do
  begin
    IterationCount :=
      SolveIteratively(Method, A, B, Tolerance, MaxIterations, X);
    if IterationCount = NotConverged then
      WriteLn('BRAK')
    else
    begin
      Write(IterationCount);
      for Value in X do
        Write(' ', Value:0:6);
      WriteLn;
    end;
  end;
end.
