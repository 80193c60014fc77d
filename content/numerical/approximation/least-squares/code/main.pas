// Metoda najmniejszych kwadratów: dopasowuje do punktów prostą y = ax + b.
// Wejście: n, a potem n par x y.
// Wyjście: a i b, niżej suma kwadratów reszt; BRAK, gdy x się nie zmienia.
program Main;

{$mode objfpc}{$H+}

uses
  Math;

type
  TLine = record
    Slope, Intercept, MeanX, MeanY: Double;
  end;

// Zwraca `False`, gdy punkty nie wyznaczają nachylenia.
function FitLeastSquares(const X, Y: array of Double; out Line: TLine): Boolean;
var
  MeanX, MeanY, SumXx, SumXy: Double;
  I: Integer;
begin
  // Porównujemy same X: zaokrąglona średnia może dać niezerowy mianownik.
  if (Length(X) = 0) or (MinValue(X) = MaxValue(X)) then
    Exit(False);
  MeanX := Mean(X);
  MeanY := Mean(Y);
  SumXx := 0;
  SumXy := 0;
  for I := 0 to High(X) do
  begin
    SumXx := SumXx + Sqr(X[I] - MeanX);
    SumXy := SumXy + (X[I] - MeanX) * (Y[I] - MeanY);
  end;
  Line.Slope := SumXy / SumXx;
  // Najlepsza prosta przechodzi przez środek ciężkości.
  Line.Intercept := MeanY - Line.Slope * MeanX;
  Line.MeanX := MeanX;
  Line.MeanY := MeanY;
  Result := True;
end;

// Odchylenia od średnich, bo przy dużych x wyrazy ax i b prawie się znoszą.
function ComputeSquaredError(const X, Y: array of Double; Line: TLine): Double;
var
  I: Integer;
begin
  Result := 0;
  for I := 0 to High(X) do
    Result := Result +
      Sqr((Y[I] - Line.MeanY) - Line.Slope * (X[I] - Line.MeanX));
end;

var
  X: array of Double = nil;
  Y: array of Double = nil;
  Line: TLine;
  N, I: Integer;
begin
  Read(N);
  SetLength(X, N);
  SetLength(Y, N);
  for I := 0 to N - 1 do
    Read(X[I], Y[I]);
  if FitLeastSquares(X, Y, Line) then
  begin
    WriteLn(Line.Slope:0:6, ' ', Line.Intercept:0:6);
    WriteLn(ComputeSquaredError(X, Y, Line):0:6);
  end
  else
    WriteLn('BRAK');
end.
