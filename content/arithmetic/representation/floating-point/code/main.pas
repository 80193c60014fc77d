// IEEE 754: koduje ułamek jako liczbę pojedynczej precyzji.
// Wejście: q, a potem q par: licznik i dodatni mianownik (moduły do 10^18).
// Wyjście: dla każdego ułamka bity znaku, cechy i mantysy.
program Main;

{$mode objfpc}{$H+}

const
  ExponentBits = 8;
  MantissaBits = 23;
  ExponentBias = 127;

type
  TFloatFields = record
    Sign, BiasedExponent, Mantissa: Integer;
  end;

function EncodeFloat(Numerator, Denominator: Int64): TFloatFields;
var
  Exponent, Mantissa, I: Integer;
  Remainder: Int64;
  IsTie: Boolean;
begin
  Result := Default(TFloatFields);
  if Numerator = 0 then
    Exit;
  Result.Sign := Ord(Numerator < 0);
  Numerator := Abs(Numerator);

  // Normalizacja sprowadza ułamek do przedziału [1, 2).
  Exponent := 0;
  while Numerator >= 2 * Denominator do
  begin
    Denominator := 2 * Denominator;
    Inc(Exponent);
  end;
  while Numerator < Denominator do
  begin
    Numerator := 2 * Numerator;
    Dec(Exponent);
  end;

  // Pomijamy jedynkę sprzed przecinka. Każde podwojenie daje jeden bit.
  Remainder := Numerator - Denominator;
  Mantissa := 0;
  for I := 1 to MantissaBits do
  begin
    Remainder := 2 * Remainder;
    Mantissa := 2 * Mantissa + Remainder div Denominator;
    Remainder := Remainder mod Denominator;
  end;

  // Wybieramy bliższą mantysę, a przy remisie parzystą.
  IsTie := 2 * Remainder = Denominator;
  if (2 * Remainder > Denominator) or (IsTie and Odd(Mantissa)) then
    Inc(Mantissa);
  // Zaokrąglenie w górę mogło dać następną potęgę dwójki.
  if Mantissa = 1 shl MantissaBits then
  begin
    Mantissa := 0;
    Inc(Exponent);
  end;
  Result.BiasedExponent := Exponent + ExponentBias;
  Result.Mantissa := Mantissa;
end;

var
  FractionCount, I: Integer;
  Numerator, Denominator: Int64;
  Fields: TFloatFields;
begin
  Read(FractionCount);
  for I := 1 to FractionCount do
  begin
    Read(Numerator, Denominator);
    Fields := EncodeFloat(Numerator, Denominator);
    Write(Fields.Sign, ' ', BinStr(Fields.BiasedExponent, ExponentBits), ' ');
    WriteLn(BinStr(Fields.Mantissa, MantissaBits));
  end;
end.
