// Liniowy generator kongruencyjny: wytwarza liczby pseudolosowe.
// Wejście: n, a potem mnożnik, przyrost, moduł (do 2^32) i ziarno.
// Wyjście: n kolejnych wyrazów ciągu w jednym wierszu.
program Main;

{$mode objfpc}{$H+}

type
  TLinearCongruential = record
    Multiplier, Increment, Modulus, State: QWord;
  end;

function GenerateValue(var Generator: TLinearCongruential): QWord;
var
  Product: QWord;
begin
  // Iloczyn może przekroczyć 2^63, dlatego typ jest bez znaku.
  Product := Generator.Multiplier * Generator.State;
  Generator.State := (Product + Generator.Increment) mod Generator.Modulus;
  Result := Generator.State;
end;

var
  Generator: TLinearCongruential;
  Count, I: Integer;
begin
  Read(Count, Generator.Multiplier, Generator.Increment);
  Read(Generator.Modulus, Generator.State);
  for I := 1 to Count do
  begin
    if I > 1 then
      Write(' ');
    Write(GenerateValue(Generator));
  end;
  WriteLn;
end.
