// Równanie kwadratowe: wyznacza pierwiastki stabilnym wzorem.
// Wejście: n, a potem n trójek współczynników a, b, c (a różne od 0).
// Wyjście: dla każdego równania pierwiastki rosnąco albo BRAK.
program Main;

{$mode objfpc}{$H+}

uses
  Math;

type
  TRoots = array of Double;

function SolveQuadratic(A, B, C: Double): TRoots;
var
  Discriminant, Q, X1, X2: Double;
begin
  Discriminant := B * B - 4 * A * C;
  if Discriminant < 0 then
    Exit(nil);
  if Discriminant = 0 then
    Exit(TRoots.Create(-B / (2 * A)));
  // Oba składniki mają ten sam znak, więc ich cyfry się nie znoszą.
  if B < 0 then
    Q := (-B + Sqrt(Discriminant)) / 2
  else
    Q := (-B - Sqrt(Discriminant)) / 2;
  X1 := Q / A;
  // Iloczyn pierwiastków wynosi c / a.
  X2 := C / Q;
  Result := TRoots.Create(Min(X1, X2), Max(X1, X2));
end;

procedure PrintRoots(const Roots: TRoots);
var
  I: Integer;
begin
  if Length(Roots) = 0 then
    Write('BRAK');
  for I := 0 to High(Roots) do
  begin
    if I > 0 then
      Write(' ');
    // Ujemne zero wypisujemy bez minusa.
    if Roots[I] = 0 then
      Write(0.0:0:10)
    else
      Write(Roots[I]:0:10);
  end;
  WriteLn;
end;

var
  EquationCount, I: Integer;
  A, B, C: Double;
begin
  Read(EquationCount);
  for I := 1 to EquationCount do
  begin
    Read(A, B, C);
    PrintRoots(SolveQuadratic(A, B, C));
  end;
end.
