// Eliminacja Gaussa: rozwiązuje układ n równań liniowych z n niewiadomymi.
// Wejście: n, potem n wierszy: współczynniki i wyraz wolny równania.
// Wyjście: niewiadome, BRAK (układ sprzeczny) albo INF (nieoznaczony).
program Main;

{$mode objfpc}{$H+}

const
  // Względny próg zera, z zapasem na narastanie błędów zaokrągleń.
  Epsilon = 1e-11;

type
  TVector = array of Double;
  TMatrix = array of TVector;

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

// Sprowadza macierz do postaci schodkowej i zwraca rząd jej lewej części.
function GaussianElimination(var A: TMatrix;
  const Tolerances: TVector): Integer;
var
  N, Rank, PivotRow, I, J, K: Integer;
  Multiplier: Double;
  Row: TVector;
begin
  N := Length(A);
  Rank := 0;
  for K := 0 to N - 1 do
  begin
    // Największy element główny daje mnożniki o module najwyżej 1.
    PivotRow := Rank;
    for I := Rank + 1 to N - 1 do
      if Abs(A[I, K]) > Abs(A[PivotRow, K]) then
        PivotRow := I;
    if Abs(A[PivotRow, K]) <= Tolerances[K] then
      Continue;
    Row := A[Rank];
    A[Rank] := A[PivotRow];
    A[PivotRow] := Row;
    for I := Rank + 1 to N - 1 do
    begin
      Multiplier := A[I, K] / A[Rank, K];
      for J := K to N do
        A[I, J] := A[I, J] - Multiplier * A[Rank, J];
    end;
    Inc(Rank);
  end;
  Result := Rank;
end;

// Wymaga postaci schodkowej o rzędzie N.
function SubstituteBack(const A: TMatrix): TVector;
var
  N, I, J: Integer;
begin
  N := Length(A);
  Result := nil;
  SetLength(Result, N);
  for I := N - 1 downto 0 do
  begin
    Result[I] := A[I, N];
    for J := I + 1 to N - 1 do
      Result[I] := Result[I] - A[I, J] * Result[J];
    Result[I] := Result[I] / A[I, I];
  end;
end;

// Wiersze bez elementu głównego to równania postaci 0 = c.
function IsConsistent(const A: TMatrix; Rank: Integer;
  Tolerance: Double): Boolean;
var
  I: Integer;
begin
  for I := Rank to High(A) do
    if Abs(A[I, Length(A)]) > Tolerance then
      Exit(False);
  Result := True;
end;

var
  N, Rank, I, J: Integer;
  A: TMatrix;
  Tolerances, X: TVector;
begin
  Read(N);
  SetLength(A, N, N + 1);
  for I := 0 to N - 1 do
    for J := 0 to N do
      Read(A[I, J]);
  Tolerances := ComputeTolerances(A);
  Rank := GaussianElimination(A, Tolerances);
  if Rank = N then
  begin
    X := SubstituteBack(A);
    for I := 0 to N - 2 do
      Write(X[I]:0:6, ' ');
    WriteLn(X[N - 1]:0:6);
  end
  else if IsConsistent(A, Rank, Tolerances[N]) then
    WriteLn('INF')
  else
    WriteLn('BRAK');
end.
