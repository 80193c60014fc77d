// Metody Eulera i Rungego-Kutty: rozwiązują równanie y' = t - y.
// Wejście: chwile a i b, wartość y(a) oraz liczba kroków n >= 1.
// Wyjście: y(b) według metody Eulera, a niżej według RK4.
program Main;

{$mode objfpc}{$H+}

type
  TDerivative = function(T, Y: Double): Double;

function SolveEuler(F: TDerivative; A, B, Y0: Double; N: Integer): Double;
var
  H, Y: Double;
  I: Integer;
begin
  H := (B - A) / N;
  Y := Y0;
  for I := 0 to N - 1 do
    Y := Y + H * F(A + I * H, Y);
  Result := Y;
end;

function SolveRungeKutta(F: TDerivative; A, B, Y0: Double; N: Integer): Double;
var
  H, T, Y, K1, K2, K3, K4: Double;
  I: Integer;
begin
  H := (B - A) / N;
  Y := Y0;
  for I := 0 to N - 1 do
  begin
    T := A + I * H;
    // Każda próba wychodzi z (T, Y), z nachyleniem z poprzedniej próby.
    K1 := F(T, Y);
    K2 := F(T + H / 2, Y + K1 * H / 2);
    K3 := F(T + H / 2, Y + K2 * H / 2);
    K4 := F(T + H, Y + K3 * H);
    Y := Y + H * (K1 + 2 * K2 + 2 * K3 + K4) / 6;
  end;
  Result := Y;
end;

function EvaluateSlope(T, Y: Double): Double;
begin
  Result := T - Y;
end;

var
  A, B, Y0: Double;
  N: Integer;
begin
  Read(A, B, Y0, N);
  WriteLn(SolveEuler(@EvaluateSlope, A, B, Y0, N):0:6);
  WriteLn(SolveRungeKutta(@EvaluateSlope, A, B, Y0, N):0:6);
end.
