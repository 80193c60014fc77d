// Metoda Monte Carlo: przybliża liczbę pi, losując punkty w kwadracie.
// Wejście: liczba punktów n >= 1 i ziarno (od 1 do 2^31 - 2).
// Wyjście: przybliżenie z sześcioma cyframi po kropce.
program Main;

{$mode objfpc}{$H+}

const
  Multiplier = 48271;
  Modulus = 2147483647;

type
  TLehmerGenerator = record
    State: Int64;
  end;

// Zwraca liczbę z przedziału (0, 1).
function GenerateReal(var Generator: TLehmerGenerator): Double;
begin
  Generator.State := Generator.State * Multiplier mod Modulus;
  Result := Generator.State / Modulus;
end;

function EstimatePiMonteCarlo(PointCount, Seed: Integer): Double;
var
  Generator: TLehmerGenerator;
  HitCount, I: Integer;
  X, Y: Double;
begin
  Generator.State := Seed;
  HitCount := 0;
  for I := 1 to PointCount do
  begin
    X := GenerateReal(Generator);
    Y := GenerateReal(Generator);
    if Sqr(X) + Sqr(Y) <= 1 then
      Inc(HitCount);
  end;
  // Ćwiartka koła zajmuje pi / 4 pola kwadratu.
  Result := 4 * (HitCount / PointCount);
end;

var
  PointCount, Seed: Integer;
begin
  Read(PointCount, Seed);
  WriteLn(EstimatePiMonteCarlo(PointCount, Seed):0:6);
end.
