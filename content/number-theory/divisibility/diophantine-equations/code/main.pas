// Równanie diofantyczne: rozwiązuje a * x + b * y = c w liczbach całkowitych.
// Wejście: liczba równań, a potem trójki a, b, c, gdzie a > 0 i b > 0.
// Wyjście: x, y, ich kroki i liczba rozwiązań nieujemnych albo BRAK.
program Main;

{$mode objfpc}{$H+}

type
  // Opisuje pary (X + XStep * t, Y - YStep * t), gdzie 0 <= X < XStep.
  TSolution = record
    X, Y, XStep, YStep: Int64;
  end;

// Zwraca D = NWD(A, B) i zapisuje takie U oraz V, że A * U + B * V = D.
function ExtendedEuclid(A, B: Int64; out U, V: Int64): Int64;
var
  InnerU, InnerV: Int64;
begin
  if B = 0 then
  begin
    U := 1;
    V := 0;
    Exit(A);
  end;
  Result := ExtendedEuclid(B, A mod B, InnerU, InnerV);
  U := InnerV;
  V := InnerU - (A div B) * InnerV;
end;

// Zwraca False, gdy równanie nie ma rozwiązań całkowitych.
function SolveDiophantine(A, B, C: Int64; out Solution: TSolution): Boolean;
var
  D, U, V, Factor: Int64;
begin
  D := ExtendedEuclid(A, B, U, V);
  if C mod D <> 0 then
    Exit(False);
  Solution.XStep := B div D;
  Solution.YStep := A div D;
  // Resztę bierzemy już przed mnożeniem, żeby uniknąć przepełnienia.
  Factor := (C div D) mod Solution.XStep;
  Solution.X := (U * Factor) mod Solution.XStep;
  if Solution.X < 0 then
    Inc(Solution.X, Solution.XStep);
  Solution.Y := (C - A * Solution.X) div B;
  Result := True;
end;

function CountNonnegative(const Solution: TSolution): Int64;
begin
  if Solution.Y < 0 then
    Result := 0
  else
    Result := Solution.Y div Solution.YStep + 1;
end;

var
  QueryCount, I: Integer;
  A, B, C: Int64;
  Solution: TSolution;
begin
  Read(QueryCount);
  for I := 1 to QueryCount do
  begin
    Read(A, B, C);
    if SolveDiophantine(A, B, C, Solution) then
    begin
      Write(Solution.X, ' ', Solution.Y, ' ');
      Write(Solution.XStep, ' ', Solution.YStep, ' ');
      WriteLn(CountNonnegative(Solution));
    end
    else
      WriteLn('BRAK');
  end;
end.
