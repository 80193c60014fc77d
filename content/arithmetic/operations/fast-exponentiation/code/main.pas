// Szybkie potęgowanie: oblicza a^n przez podnoszenie do kwadratu.
// Wejście: q, a potem q par: podstawa a i nieujemny wykładnik n.
// Wyjście: dla każdej pary a^n z wersji iteracyjnej i z rekurencyjnej.
program Main;

{$mode objfpc}{$H+}

function FastPower(Base, Exponent: Int64): Int64;
begin
  Result := 1;
  // Iloczyn Result * Base^Exponent jest stale równy szukanej potędze.
  while Exponent > 0 do
  begin
    if Odd(Exponent) then
      Result := Result * Base;
    Exponent := Exponent div 2;
    // Zbędny ostatni kwadrat mógłby wywołać przepełnienie.
    if Exponent > 0 then
      Base := Sqr(Base);
  end;
end;

function FastPowerRecursive(Base, Exponent: Int64): Int64;
var
  Half: Int64;
begin
  if Exponent = 0 then
    Exit(1);
  Half := FastPowerRecursive(Base, Exponent div 2);
  Result := Sqr(Half);
  if Odd(Exponent) then
    Result := Result * Base;
end;

var
  QueryCount, I: Integer;
  A, N: Int64;
begin
  Read(QueryCount);
  for I := 1 to QueryCount do
  begin
    Read(A, N);
    WriteLn(FastPower(A, N), ' ', FastPowerRecursive(A, N));
  end;
end.
