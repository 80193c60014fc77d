// Chińskie twierdzenie o resztach: rozwiązuje układ kongruencji.
// Wejście: n, a potem n par: reszta i moduł.
// Wyjście: najmniejsze nieujemne rozwiązanie i okres albo BRAK.
program Main;

{$mode objfpc}{$H+}

type
  TCongruence = record
    Remainder, Modulus: Int64;
  end;

function ReduceModulo(Value, Modulus: Int64): Int64;
begin
  Result := (Value mod Modulus + Modulus) mod Modulus;
end;

// Zwraca NWD(A, B) i zapisuje takie U, że U * A przystaje do NWD modulo B.
function ComputeExtendedGcd(A, B: Int64; out U: Int64): Int64;
var
  NextU, Remainder, Coefficient: Int64;
begin
  U := 1;
  NextU := 0;
  while B <> 0 do
  begin
    Remainder := A mod B;
    Coefficient := U - A div B * NextU;
    A := B;
    B := Remainder;
    U := NextU;
    NextU := Coefficient;
  end;
  Result := A;
end;

// Zwraca False, gdy układ jest sprzeczny.
function ChineseRemainder(const Congruences: array of TCongruence;
  out X, Period: Int64): Boolean;
var
  Entry: TCongruence;
  Gcd, U, Difference, Factor, K: Int64;
begin
  X := 0;
  Period := 1;
  // Rozwiązania dotychczasowych kongruencji to liczby X + K * Period.
  for Entry in Congruences do
  begin
    Gcd := ComputeExtendedGcd(Period, Entry.Modulus, U);
    Difference := ReduceModulo(Entry.Remainder - X, Entry.Modulus);
    if Difference mod Gcd <> 0 then
      Exit(False);
    Factor := Entry.Modulus div Gcd;
    // Reszta wzięta przed mnożeniem przez okres zapobiega przepełnieniu.
    K := ReduceModulo(Difference div Gcd * U, Factor);
    X := X + K * Period;
    Period := Period * Factor;
  end;
  Result := True;
end;

var
  Congruences: array of TCongruence;
  Count, I: Integer;
  X, Period: Int64;
begin
  Read(Count);
  SetLength(Congruences, Count);
  for I := 0 to Count - 1 do
    Read(Congruences[I].Remainder, Congruences[I].Modulus);

  if ChineseRemainder(Congruences, X, Period) then
    WriteLn(X, ' ', Period)
  else
    WriteLn('BRAK');
end.
