// Logarytm dyskretny: szuka najmniejszego x, dla którego a^x mod m = b.
// Wejście: liczba zapytań, a potem trójki a, b, m, gdzie 0 <= a, b < m.
// Wyjście: dla każdej trójki wykładnik x albo BRAK.
program Main;

{$mode objfpc}{$H+}

uses
  Generics.Collections;

const
  NoSolution = -1;

type
  TExponentMap = specialize TDictionary<Int64, Integer>;

function ComputeGcd(A, B: Int64): Int64;
begin
  if B = 0 then
    Result := A
  else
    Result := ComputeGcd(B, A mod B);
end;

// Rozwiązuje Start * A^x = B (mod M) dla względnie pierwszych A i M.
function BabyStepGiantStep(Start, A, B, M: Int64): Int64;
var
  BabySteps: TExponentMap;
  Multiplier, Value: Int64;
  N, I, J: Integer;
begin
  if Start mod M = B mod M then
    Exit(0);
  N := Trunc(Sqrt(M)) + 1;
  BabySteps := TExponentMap.Create;
  try
    Multiplier := 1;
    for J := 0 to N - 1 do
    begin
      // Większe J nadpisuje mniejsze, bo daje mniejszy wykładnik.
      BabySteps.AddOrSetValue(B * Multiplier mod M, J);
      Multiplier := Multiplier * A mod M;
    end;
    Value := Start;
    for I := 1 to N do
    begin
      Value := Value * Multiplier mod M;
      if BabySteps.TryGetValue(Value, J) then
        Exit(Int64(I) * N - J);
    end;
    Result := NoSolution;
  finally
    BabySteps.Free;
  end;
end;

function DiscreteLogarithm(A, B, M: Int64): Int64;
var
  Power, Offset, CoprimePart: Int64;
begin
  Power := 1 mod M;
  Offset := 0;
  CoprimePart := M;
  // Usuwamy z modułu czynniki wspólne z A i sprawdzamy początkowe potęgi.
  while ComputeGcd(A, CoprimePart) > 1 do
  begin
    if Power = B then
      Exit(Offset);
    CoprimePart := CoprimePart div ComputeGcd(A, CoprimePart);
    Power := Power * A mod M;
    Inc(Offset);
  end;
  // Usunięta część modułu dzieli każdą dalszą potęgę, więc musi dzielić B.
  if B mod (M div CoprimePart) <> 0 then
    Exit(NoSolution);
  Result := BabyStepGiantStep(Power, A, B, CoprimePart);
  if Result <> NoSolution then
    Inc(Result, Offset);
end;

var
  QueryCount, I: Integer;
  A, B, M, Exponent: Int64;
begin
  Read(QueryCount);
  for I := 1 to QueryCount do
  begin
    Read(A, B, M);
    Exponent := DiscreteLogarithm(A, B, M);
    if Exponent = NoSolution then
      WriteLn('BRAK')
    else
      WriteLn(Exponent);
  end;
end.
