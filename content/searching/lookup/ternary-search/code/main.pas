// Wyszukiwanie ternarne: minimum funkcji na przykładzie trasy ratownika.
// Wejście: odległości na lądzie, w wodzie i wzdłuż brzegu, dwie prędkości.
// Wyjście: najlepsze miejsce wejścia do wody i czas dotarcia do celu.
program Main;

{$mode objfpc}{$H+}

uses
  Math;

const
  // Stała liczba iteracji kończy pętlę niezależnie od zaokrągleń.
  IterationCount = 100;

type
  TObjective = function(X: Double): Double;

function TernarySearch(Objective: TObjective; Left, Right: Double): Double;
var
  P, Q: Double;
  I: Integer;
begin
  for I := 1 to IterationCount do
  begin
    P := Left + (Right - Left) / 3;
    Q := Right - (Right - Left) / 3;
    // Minimum nie leży za punktem o większej wartości.
    if Objective(P) < Objective(Q) then
      Right := Q
    else
      Left := P;
  end;
  Result := (Left + Right) / 2;
end;

var
  Land, Water, Shore, RunSpeed, SwimSpeed: Double;

function ComputeTime(X: Double): Double;
begin
  Result := Hypot(Land, X) / RunSpeed + Hypot(Water, Shore - X) / SwimSpeed;
end;

var
  BestX: Double;
begin
  Read(Land, Water, Shore, RunSpeed, SwimSpeed);
  BestX := TernarySearch(@ComputeTime, 0, Shore);
  WriteLn(BestX:0:2, ' ', ComputeTime(BestX):0:2);
end.
