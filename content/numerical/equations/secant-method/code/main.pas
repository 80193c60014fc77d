// Metoda siecznych: szuka miejsca zerowego wielomianu bez pochodnej.
// Wejście: stopień, współczynniki od najwyższej potęgi, x0, x1, epsilon, delta.
// Wyjście: miejsce zerowe albo BRAK, gdy metoda zawiedzie.
program Main;

{$mode objfpc}{$H+}

uses
  Math;

const
  MaxIterations = 100;

type
  TRealFunction = function(X: Double): Double;

function FindRootSecant(F: TRealFunction; X0, X1, Epsilon, Delta: Double;
  out Root: Double): Boolean;
var
  I: Integer;
  Y0, Y1, Step: Double;
begin
  Y0 := F(X0);
  Y1 := F(X1);
  for I := 1 to MaxIterations do
  begin
    if Y1 = 0 then
    begin
      Root := X1;
      Exit(True);
    end;
    // Sieczna jest pozioma albo nastąpiło przepełnienie.
    if (Y1 = Y0) or IsInfinite(Y1) or IsNan(Y1) then
      Exit(False);
    Step := Y1 * (X1 - X0) / (Y1 - Y0);
    X0 := X1;
    Y0 := Y1;
    X1 := X1 - Step;
    Y1 := F(X1);
    // Stroma sieczna daje mały krok także daleko od miejsca zerowego.
    if (Abs(Step) <= Epsilon) and (Abs(Y1) <= Delta) then
    begin
      Root := X1;
      Exit(True);
    end;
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

var
  Degree, I: Integer;
  X0, X1, Epsilon, Delta, Root: Double;
begin
  // Przepełnienie ma dawać nieskończoność, a nie przerywać program.
  SetExceptionMask(GetExceptionMask + [exOverflow, exInvalidOp]);
  Read(Degree);
  SetLength(Coefficients, Degree + 1);
  for I := 0 to Degree do
    Read(Coefficients[I]);
  Read(X0, X1, Epsilon, Delta);
  if FindRootSecant(@EvaluatePolynomial, X0, X1, Epsilon, Delta, Root) then
    WriteLn(Root:0:10)
  else
    WriteLn('BRAK');
end.
