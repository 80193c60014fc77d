// Metoda Newtona: przybliża miejsce zerowe wielomianu kolejnymi stycznymi.
// Wejście: stopień, współczynniki od najwyższej potęgi, start, dokładność.
// Wyjście: miejsce zerowe albo BRAK, gdy metoda zawiedzie.
program Main;

{$mode objfpc}{$H+}

uses
  Math;

const
  MaxIterations = 100;

type
  TRealFunction = function(X: Double): Double;

function FindRootNewton(F, Derivative: TRealFunction; Start, Epsilon: Double;
  out X: Double): Boolean;
var
  I: Integer;
  Value, Slope, Step: Double;
begin
  X := Start;
  for I := 1 to MaxIterations do
  begin
    Value := F(X);
    if Value = 0 then
      Exit(True);
    Slope := Derivative(X);
    // Pozioma styczna nie przecina osi, a pionowa dałaby zerowy krok.
    if (Slope = 0) or IsInfinite(Slope) or IsNan(Slope) then
      Exit(False);
    Step := Value / Slope;
    X := X - Step;
    if Abs(Step) <= Epsilon then
      Exit(True);
  end;
  Result := False;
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

function EvaluateDerivative(X: Double): Double;
var
  Degree, I: Integer;
begin
  Degree := High(Coefficients);
  Result := 0;
  for I := 0 to Degree - 1 do
    Result := Result * X + (Degree - I) * Coefficients[I];
end;

var
  Degree, I: Integer;
  Start, Epsilon, Root: Double;
begin
  // Przepełnienie ma dawać nieskończoność, a nie przerywać program.
  SetExceptionMask(GetExceptionMask + [exOverflow, exInvalidOp]);
  Read(Degree);
  SetLength(Coefficients, Degree + 1);
  for I := 0 to Degree do
    Read(Coefficients[I]);
  Read(Start, Epsilon);
  if FindRootNewton(@EvaluatePolynomial, @EvaluateDerivative, Start, Epsilon,
    Root) then
    WriteLn(Root:0:10)
  else
    WriteLn('BRAK');
end.
