// Rekurencja liniowa: oblicza odległy wyraz ciągu, potęgując macierz.
// Wejście: k, n i moduł, potem k współczynników i k wyrazów początkowych.
// Wyjście: reszta z dzielenia wyrazu o indeksie n przez moduł.
program Main;

{$mode objfpc}{$H+}

type
  TVector = array of Int64;
  TMatrix = array of TVector;

function ReduceModulo(Value, Modulus: Int64): Int64;
begin
  Result := (Value mod Modulus + Modulus) mod Modulus;
end;

function MultiplyMatrices(const Left, Right: TMatrix; Modulus: Int64): TMatrix;
var
  I, J, T: Integer;
  Sum: Int64;
begin
  Result := nil;
  SetLength(Result, Length(Left), Length(Right[0]));
  for I := 0 to High(Left) do
    for J := 0 to High(Right[0]) do
    begin
      Sum := 0;
      // Reszta po każdym dodawaniu utrzymuje sumę w 64 bitach.
      for T := 0 to High(Right) do
        Sum := (Sum + Left[I, T] * Right[T, J]) mod Modulus;
      Result[I, J] := Sum;
    end;
end;

function SolveLinearRecurrence(const Coefficients, InitialTerms: TVector;
  N, Modulus: Int64): Int64;
var
  Power: TMatrix = nil;
  State: TMatrix = nil;
  K, I: Integer;
begin
  K := Length(Coefficients);
  SetLength(Power, K, K);
  SetLength(State, K, 1);
  // Jedynki nad przekątną przesuwają stan, a ostatni wiersz daje nowy wyraz.
  for I := 0 to K - 2 do
    Power[I, I + 1] := 1;
  for I := 0 to K - 1 do
  begin
    Power[K - 1, I] := ReduceModulo(Coefficients[K - 1 - I], Modulus);
    State[I, 0] := ReduceModulo(InitialTerms[I], Modulus);
  end;
  // Iloczyn `Power^N * State` nie zmienia się między obrotami pętli.
  while N > 0 do
  begin
    if Odd(N) then
      State := MultiplyMatrices(Power, State, Modulus);
    Power := MultiplyMatrices(Power, Power, Modulus);
    N := N div 2;
  end;
  Result := State[0, 0];
end;

function ReadValues(Count: Integer): TVector;
var
  I: Integer;
begin
  Result := nil;
  SetLength(Result, Count);
  for I := 0 to Count - 1 do
    Read(Result[I]);
end;

var
  K: Integer;
  N, Modulus: Int64;
  Coefficients, Terms: TVector;
begin
  Read(K, N, Modulus);
  Coefficients := ReadValues(K);
  Terms := ReadValues(K);
  WriteLn(SolveLinearRecurrence(Coefficients, Terms, N, Modulus));
end.
