// Całkowity pierwiastek kwadratowy: największe k, dla którego k * k <= n.
// Wejście: q, a potem q nieujemnych liczb całkowitych.
// Wyjście: dla każdej liczby wynik połowienia i wynik metody Herona.
program Main;

{$mode objfpc}{$H+}

function IntegerSqrt(N: Int64): Int64;
var
  Left, Right, Middle: Int64;
begin
  if N < 2 then
    Exit(N);
  // Niezmiennik: Left * Left <= N < Right * Right.
  Left := 1;
  Right := N;
  while Right - Left > 1 do
  begin
    Middle := Left + (Right - Left) div 2;
    // Dzielimy, bo kwadrat środka mógłby przepełnić typ.
    if Middle <= N div Middle then
      Left := Middle
    else
      Right := Middle;
  end;
  Result := Left;
end;

function IntegerSqrtHeron(N: Int64): Int64;
var
  X, Y: Int64;
begin
  if N < 2 then
    Exit(N);
  X := N div 2;
  Y := (X + N div X) div 2;
  // Przybliżenia maleją, dopóki X jest większe od wyniku.
  while Y < X do
  begin
    X := Y;
    Y := (X + N div X) div 2;
  end;
  Result := X;
end;

var
  QueryCount, I: Integer;
  N: Int64;
begin
  Read(QueryCount);
  for I := 1 to QueryCount do
  begin
    Read(N);
    WriteLn(IntegerSqrt(N), ' ', IntegerSqrtHeron(N));
  end;
end.
