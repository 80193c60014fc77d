// Krzywe eliptyczne: mnożenie punktu modulo p, tylko do nauki.
// Wejście: p, a, b, liczba zapytań, a potem trójki k, x, y.
// Wyjście: punkt k * (x, y), INF albo BRAK dla punktu spoza krzywej.
program Main;

{$mode objfpc}{$H+}

type
  TEllipticCurve = record
    P, A, B: Int64;
  end;

  TPoint = record
    X, Y: Int64;
    IsInfinity: Boolean;
  end;

const
  PointAtInfinity: TPoint = (X: 0; Y: 0; IsInfinity: True);

function ReduceModulo(Value, P: Int64): Int64;
begin
  Result := (Value mod P + P) mod P;
end;

// Z małego twierdzenia Fermata odwrotność to potęga o wykładniku P - 2.
function DivideModulo(Numerator, Denominator, P: Int64): Int64;
var
  Base, Exponent: Int64;
begin
  Result := ReduceModulo(Numerator, P);
  Base := ReduceModulo(Denominator, P);
  Exponent := P - 2;
  while Exponent > 0 do
  begin
    if Odd(Exponent) then
      Result := Result * Base mod P;
    Base := Base * Base mod P;
    Exponent := Exponent div 2;
  end;
end;

function ContainsPoint(const Curve: TEllipticCurve; X, Y: Int64): Boolean;
var
  Right: Int64;
begin
  Right := ReduceModulo(X * X + Curve.A, Curve.P) * X + Curve.B;
  Result := (Right - Y * Y) mod Curve.P = 0;
end;

function AddPoints(const Curve: TEllipticCurve; First, Second: TPoint): TPoint;
var
  P, Square, Slope: Int64;
begin
  if First.IsInfinity then
    Exit(Second);
  if Second.IsInfinity then
    Exit(First);
  P := Curve.P;
  // Prosta pionowa, w tym styczna w punkcie z y = 0.
  if (First.X = Second.X) and ((First.Y + Second.Y) mod P = 0) then
    Exit(PointAtInfinity);
  if First.X = Second.X then
  begin
    // Reszta wzięta przed mnożeniem przez 3 zapobiega przepełnieniu.
    Square := First.X * First.X mod P;
    Slope := DivideModulo(3 * Square + Curve.A, 2 * First.Y, P);
  end
  else
    Slope := DivideModulo(Second.Y - First.Y, Second.X - First.X, P);
  Result.X := ReduceModulo(Slope * Slope - First.X - Second.X, P);
  Result.Y := ReduceModulo(Slope * (First.X - Result.X) - First.Y, P);
  Result.IsInfinity := False;
end;

function MultiplyPoint(const Curve: TEllipticCurve; K: Int64;
  Point: TPoint): TPoint;
begin
  Result := PointAtInfinity;
  // Suma Result + K * Point jest po każdym obrocie ta sama.
  while K > 0 do
  begin
    if Odd(K) then
      Result := AddPoints(Curve, Result, Point);
    Point := AddPoints(Curve, Point, Point);
    K := K div 2;
  end;
end;

var
  Curve: TEllipticCurve;
  Point, Multiple: TPoint;
  K: Int64;
  Count, I: Integer;
begin
  Read(Curve.P, Curve.A, Curve.B, Count);
  Point.IsInfinity := False;
  for I := 1 to Count do
  begin
    Read(K, Point.X, Point.Y);
    if not ContainsPoint(Curve, Point.X, Point.Y) then
    begin
      WriteLn('BRAK');
      Continue;
    end;
    Multiple := MultiplyPoint(Curve, K, Point);
    if Multiple.IsInfinity then
      WriteLn('INF')
    else
      WriteLn(Multiple.X, ' ', Multiple.Y);
  end;
end.
