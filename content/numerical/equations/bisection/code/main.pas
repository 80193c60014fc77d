// Metoda bisekcji: szuka miejsca zerowego wielomianu w przedziale [a, b].
// Wejście: stopień, współczynniki od najwyższej potęgi, a, b, dokładność.
// Wyjście: miejsce zerowe albo BRAK, gdy na końcach nie ma zmiany znaku.
program Main;

{$mode objfpc}{$H+}

uses
  Math;

type
  TRealFunction = function(X: Double): Double;

function FindRootBisection(F: TRealFunction; A, B, Epsilon: Double;
  out Root: Double): Boolean;
var
  LeftSign, RightSign, MidpointSign: TValueSign;
  Midpoint: Double;
begin
  LeftSign := Sign(F(A));
  RightSign := Sign(F(B));
  if (LeftSign = 0) or (RightSign = 0) then
  begin
    Root := IfThen(LeftSign = 0, A, B);
    Exit(True);
  end;
  if LeftSign = RightSign then
    Exit(False);
  // Niezmiennik: F(A) i F(B) mają różne znaki.
  while B - A > 2 * Epsilon do
  begin
    Midpoint := (A + B) / 2;
    MidpointSign := Sign(F(Midpoint));
    // Środek równy końcowi oznacza, że przedziału nie da się skrócić.
    if (MidpointSign = 0) or (Midpoint = A) or (Midpoint = B) then
      Break;
    if MidpointSign = LeftSign then
      A := Midpoint
    else
      B := Midpoint;
  end;
  Root := (A + B) / 2;
  Result := True;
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
  A, B, Epsilon, Root: Double;
begin
  Read(Degree);
  SetLength(Coefficients, Degree + 1);
  for I := 0 to Degree do
    Read(Coefficients[I]);
  Read(A, B, Epsilon);
  if FindRootBisection(@EvaluatePolynomial, A, B, Epsilon, Root) then
    WriteLn(Root:0:10)
  else
    WriteLn('BRAK');
end.
