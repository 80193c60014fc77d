// Metoda gradientu prostego: szuka minimum wielomianu dwóch zmiennych.
// Wejście: m, m wyrazów c i j, start x y, współczynnik, dokładność, limit.
// Wyjście: liczba kroków i znaleziony punkt albo BRAK.
program Main;

{$mode objfpc}{$H+}

uses
  Math;

const
  NotConverged = -1;
  // Dłuższy gradient uznajemy za rozbieżność, zanim dojdzie do przepełnienia.
  DivergenceLimit = 1e9;

type
  TVector = array of Float;
  TGradient = function(const Point: TVector): TVector of object;

// Przesuwa Point do wyniku. Zwraca liczbę kroków albo NotConverged.
function GradientDescent(Gradient: TGradient; var Point: TVector;
  LearningRate, Tolerance: Float; MaxSteps: Integer): Integer;
var
  G: TVector;
  GradientLength: Float;
  StepCount, I: Integer;
begin
  for StepCount := 0 to MaxSteps do
  begin
    G := Gradient(Point);
    GradientLength := Norm(G);
    if GradientLength < Tolerance then
      Exit(StepCount);
    if GradientLength > DivergenceLimit then
      Break;
    for I := 0 to High(Point) do
      Point[I] := Point[I] - LearningRate * G[I];
  end;
  Result := NotConverged;
end;

type
  // Wyraz C * x^I * y^J.
  TTerm = record
    C: Float;
    I, J: Integer;
  end;

  TPolynomial = class
    Terms: array of TTerm;
    function ComputeGradient(const Point: TVector): TVector;
  end;

function TPolynomial.ComputeGradient(const Point: TVector): TVector;
var
  Term: TTerm;
  X, Y: Float;
begin
  X := Point[0];
  Y := Point[1];
  Result := TVector.Create(0, 0);
  for Term in Terms do
  begin
    // Wyraz z zerowym wykładnikiem nie zależy od danej zmiennej.
    if Term.I > 0 then
      Result[0] := Result[0] +
        Term.C * Term.I * IntPower(X, Term.I - 1) * IntPower(Y, Term.J);
    if Term.J > 0 then
      Result[1] := Result[1] +
        Term.C * Term.J * IntPower(X, Term.I) * IntPower(Y, Term.J - 1);
  end;
end;

var
  F: TPolynomial;
  Point: TVector;
  LearningRate, Tolerance: Float;
  M, MaxSteps, StepCount, K: Integer;
begin
  F := TPolynomial.Create;
  try
    Read(M);
    SetLength(F.Terms, M);
    for K := 0 to M - 1 do
      Read(F.Terms[K].C, F.Terms[K].I, F.Terms[K].J);
    SetLength(Point, 2);
    Read(Point[0], Point[1], LearningRate, Tolerance, MaxSteps);
    StepCount := GradientDescent(
      @F.ComputeGradient, Point, LearningRate, Tolerance, MaxSteps);
  finally
    F.Free;
  end;

  if StepCount = NotConverged then
    WriteLn('BRAK')
  else
  begin
    WriteLn(StepCount);
    WriteLn(Point[0]:0:6, ' ', Point[1]:0:6);
  end;
end.
