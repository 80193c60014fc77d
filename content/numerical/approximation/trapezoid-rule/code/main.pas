// Metody prostokątów i trapezów: przybliżają całkę z wielomianu od a do b.
// Wejście: stopień, współczynniki od najwyższej potęgi, potem a, b i n >= 1.
// Wyjście: wynik dla n prostokątów środkowych, a niżej dla n trapezów.
program Main;

{$mode objfpc}{$H+}

type
  TIntegrand = function(X: Double): Double;

function IntegrateMidpoint(F: TIntegrand; A, B: Double; N: Integer): Double;
var
  H, Total: Double;
  I: Integer;
begin
  H := (B - A) / N;
  Total := 0;
  for I := 0 to N - 1 do
    Total := Total + F(A + I * H + H / 2);
  Result := Total * H;
end;

function IntegrateTrapezoid(F: TIntegrand; A, B: Double; N: Integer): Double;
var
  H, Total: Double;
  I: Integer;
begin
  H := (B - A) / N;
  // Koniec przedziału należy do jednego trapezu, a inne punkty do dwóch.
  Total := (F(A) + F(B)) / 2;
  for I := 1 to N - 1 do
    Total := Total + F(A + I * H);
  Result := Total * H;
end;

var
  Coefficients: array of Double = nil;

function EvaluatePolynomial(X: Double): Double;
var
  Coefficient: Double;
begin
  Result := 0;
  for Coefficient in Coefficients do
    Result := Result * X + Coefficient;
end;

var
  Degree, N, I: Integer;
  A, B: Double;
begin
  Read(Degree);
  SetLength(Coefficients, Degree + 1);
  for I := 0 to Degree do
    Read(Coefficients[I]);
  Read(A, B, N);
  WriteLn(IntegrateMidpoint(@EvaluatePolynomial, A, B, N):0:6);
  WriteLn(IntegrateTrapezoid(@EvaluatePolynomial, A, B, N):0:6);
end.
