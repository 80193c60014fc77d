// Metoda Simpsona: przybliża całkę z funkcji e^(-x^2) od a do b.
// Wejście: granice a i b oraz liczba par pasków m >= 1.
// Wyjście: przybliżenie z dziewięcioma cyframi po kropce.
program Main;

{$mode objfpc}{$H+}

type
  TIntegrand = function(X: Double): Double;

function IntegrateSimpson(F: TIntegrand; A, B: Double;
  PairCount: Integer): Double;
var
  N, I: Integer;
  H, Total: Double;
begin
  N := 2 * PairCount;
  H := (B - A) / N;
  Total := F(A) + F(B);
  // Środek pary ma wagę 4, a punkt wspólny dwóch par 1 + 1.
  for I := 1 to N - 1 do
    if Odd(I) then
      Total := Total + 4 * F(A + I * H)
    else
      Total := Total + 2 * F(A + I * H);
  Result := Total * H / 3;
end;

function EvaluateGaussian(X: Double): Double;
begin
  Result := Exp(-Sqr(X));
end;

var
  A, B: Double;
  PairCount: Integer;
begin
  Read(A, B, PairCount);
  WriteLn(IntegrateSimpson(@EvaluateGaussian, A, B, PairCount):0:9);
end.
