// Metoda Herona: przybliża pierwiastek kwadratowy, uśredniając boki.
// Wejście: n, dokładność względna (co najmniej 1e-15), a potem n liczb.
// Wyjście: pierwiastki w osobnych wierszach, BRAK dla liczby ujemnej.
program Main;

{$mode objfpc}{$H+}

// Wymaga A >= 0.
function ComputeSqrtHeron(A, Epsilon: Double): Double;
var
  X, Y: Double;
begin
  if A = 0 then
    Exit(0);
  if A > 1 then
    X := A
  else
    X := 1;
  Y := A / X;
  // Prostokąt X na Y ma pole A, więc pierwiastek leży między Y i X.
  while X - Y > Epsilon * X do
  begin
    X := (X + Y) / 2;
    Y := A / X;
  end;
  Result := X;
end;

var
  Count, I: Integer;
  Epsilon, A: Double;
begin
  Read(Count, Epsilon);
  for I := 1 to Count do
  begin
    Read(A);
    if A < 0 then
      WriteLn('BRAK')
    else
      WriteLn(ComputeSqrtHeron(A, Epsilon):0:10);
  end;
end.
