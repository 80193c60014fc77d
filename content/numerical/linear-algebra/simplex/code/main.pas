// Algorytm sympleks: maksymalizuje cx przy warunkach Ax <= b oraz x >= 0.
// Wejście: n i m, potem n współczynników c oraz m wierszy macierzy [A | b].
// Wyjście: maksimum i wartości zmiennych albo BRAK, albo INF.
program Main;

{$mode objfpc}{$H+}

const
  Epsilon = 1e-9;
  None = -1;

type
  TVector = array of Double;
  TMatrix = array of TVector;
  TStatus = (Optimal, Infeasible, Unbounded);

  // Wiersz M opisuje cel, a kolumna P prawe strony.
  TTableau = record
    Rows: TMatrix;
    Basis: array of Integer;
    M, P: Integer;
  end;

function CreateTableau(const A: TMatrix; const B, C: TVector): TTableau;
var
  N, I, J: Integer;
begin
  N := Length(C);
  Result := Default(TTableau);
  Result.M := Length(B);
  Result.P := N + Result.M;
  SetLength(Result.Rows, Result.M + 1, Result.P + 1);
  SetLength(Result.Basis, Result.M);
  for I := 0 to High(B) do
  begin
    for J := 0 to N - 1 do
      Result.Rows[I, J] := A[I, J];
    Result.Rows[I, N + I] := 1;
    Result.Rows[I, Result.P] := B[I];
    Result.Basis[I] := N + I;
  end;
  for J := 0 to N - 1 do
    Result.Rows[Result.M, J] := -C[J];
end;

// Reguła Blanda: najmniejszy numer zmiennej chroni przed zapętleniem.
function ChooseByBland(const T: TTableau; Best, Row: Integer): Integer;
begin
  if (Best = None) or (T.Basis[Row] < T.Basis[Best]) then
    Result := Row
  else
    Result := Best;
end;

function FindNegativeColumn(const T: TTableau; Row: Integer): Integer;
var
  J: Integer;
begin
  for J := 0 to T.P - 1 do
    if T.Rows[Row, J] < -Epsilon then
      Exit(J);
  Result := None;
end;

function FindInfeasibleRow(const T: TTableau): Integer;
var
  I: Integer;
begin
  Result := None;
  for I := 0 to T.M - 1 do
    if T.Rows[I, T.P] < -Epsilon then
      Result := ChooseByBland(T, Result, I);
end;

function FindLeavingRow(const T: TTableau; Column: Integer): Integer;
var
  I: Integer;
  Ratio, MinRatio: Double;
begin
  Result := None;
  MinRatio := 0;
  for I := 0 to T.M - 1 do
    if T.Rows[I, Column] > Epsilon then
    begin
      Ratio := T.Rows[I, T.P] / T.Rows[I, Column];
      if (Result = None) or (Ratio < MinRatio - Epsilon) then
      begin
        MinRatio := Ratio;
        Result := I;
      end
      else if Ratio <= MinRatio + Epsilon then
        Result := ChooseByBland(T, Result, I);
    end;
end;

procedure ApplyPivot(var T: TTableau; Row, Column: Integer);
var
  I, J: Integer;
  Pivot, Factor: Double;
begin
  Pivot := T.Rows[Row, Column];
  for J := 0 to T.P do
    T.Rows[Row, J] := T.Rows[Row, J] / Pivot;
  for I := 0 to T.M do
    if I <> Row then
    begin
      Factor := T.Rows[I, Column];
      for J := 0 to T.P do
        T.Rows[I, J] := T.Rows[I, J] - Factor * T.Rows[Row, J];
    end;
  T.Basis[Row] := Column;
end;

// Usuwa ujemne prawe strony, o ile warunki nie są sprzeczne.
function MakeFeasible(var T: TTableau): Boolean;
var
  Row, Column: Integer;
begin
  Row := FindInfeasibleRow(T);
  while Row <> None do
  begin
    Column := FindNegativeColumn(T, Row);
    if Column = None then
      Exit(False);
    ApplyPivot(T, Row, Column);
    Row := FindInfeasibleRow(T);
  end;
  Result := True;
end;

// Dochodzi do optimum, o ile funkcja celu jest ograniczona.
function MaximizeObjective(var T: TTableau): Boolean;
var
  Row, Column: Integer;
begin
  Column := FindNegativeColumn(T, T.M);
  while Column <> None do
  begin
    Row := FindLeavingRow(T, Column);
    if Row = None then
      Exit(False);
    ApplyPivot(T, Row, Column);
    Column := FindNegativeColumn(T, T.M);
  end;
  Result := True;
end;

function Simplex(const A: TMatrix; const B, C: TVector;
  out Value: Double; out X: TVector): TStatus;
var
  T: TTableau;
  I: Integer;
begin
  Value := 0;
  X := nil;
  T := CreateTableau(A, B, C);
  if not MakeFeasible(T) then
    Exit(Infeasible);
  if not MaximizeObjective(T) then
    Exit(Unbounded);
  Value := T.Rows[T.M, T.P];
  SetLength(X, Length(C));
  for I := 0 to T.M - 1 do
    if T.Basis[I] < Length(X) then
      X[T.Basis[I]] := T.Rows[I, T.P];
  Result := Optimal;
end;

var
  A: TMatrix;
  B, C, X: TVector;
  N, M, I, J: Integer;
  Value: Double;
begin
  Read(N, M);
  SetLength(A, M, N);
  SetLength(B, M);
  SetLength(C, N);
  for J := 0 to N - 1 do
    Read(C[J]);
  for I := 0 to M - 1 do
  begin
    for J := 0 to N - 1 do
      Read(A[I, J]);
    Read(B[I]);
  end;
  case Simplex(A, B, C, Value, X) of
    Infeasible: WriteLn('BRAK');
    Unbounded: WriteLn('INF');
    Optimal:
      begin
        WriteLn(Value:0:6);
        for J := 0 to N - 2 do
          Write(X[J]:0:6, ' ');
        WriteLn(X[N - 1]:0:6);
      end;
  end;
end.
