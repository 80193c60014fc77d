// Potęgowanie modularne: oblicza resztę z dzielenia potęgi.
// Wejście: podstawa a, wykładnik b >= 0 i moduł m >= 1.
// Wyjście: a^b mod m.
program Main;

{$mode objfpc}{$H+}

// Kwadrat modułu musi mieścić się w typie Int64.
function ModularPower(Base, Exponent, Modulus: Int64): Int64;
begin
  // Modulo 1 nawet zerowa potęga daje resztę 0.
  Result := 1 mod Modulus;
  // Dla ujemnej podstawy operator mod może dać ujemną resztę.
  Base := (Base mod Modulus + Modulus) mod Modulus;
  // Reszta iloczynu Result * Base^Exponent jest po każdym obrocie ta sama.
  while Exponent > 0 do
  begin
    if Odd(Exponent) then
      Result := Result * Base mod Modulus;
    Base := Base * Base mod Modulus;
    Exponent := Exponent div 2;
  end;
end;

var
  Base, Exponent, Modulus: Int64;
begin
  Read(Base, Exponent, Modulus);
  WriteLn(ModularPower(Base, Exponent, Modulus));
end.
