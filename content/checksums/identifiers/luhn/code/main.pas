// Algorytm Luhna: sprawdza cyfrę kontrolną, na przykład w numerze karty.
// Wejście: wiersz z numerem (spacje są pomijane).
// Wyjście: TAK, jeśli numer jest poprawny, w przeciwnym razie NIE.
program Main;

{$mode objfpc}{$H+}

// Zwraca sumę cyfr podwojonej cyfry: dla 7 jest to 1 + 4, czyli 14 - 9.
function DoubleDigit(Digit: Integer): Integer;
begin
  Result := 2 * Digit;
  if Result > 9 then
    Dec(Result, 9);
end;

function IsLuhnValid(const Number: string): Boolean;
var
  Sum, DigitCount, Digit, I: Integer;
begin
  Sum := 0;
  DigitCount := 0;
  for I := Length(Number) downto 1 do
    if Number[I] in ['0'..'9'] then
    begin
      Digit := Ord(Number[I]) - Ord('0');
      Inc(DigitCount);
      // Podwajamy co drugą cyfrę od końca, zaczynając od przedostatniej.
      if not Odd(DigitCount) then
        Digit := DoubleDigit(Digit);
      Inc(Sum, Digit);
    end
    else if Number[I] <> ' ' then
      Exit(False);
  Result := (DigitCount >= 2) and (Sum mod 10 = 0);
end;

var
  Line: string;
begin
  ReadLn(Line);
  if IsLuhnValid(Line) then
    WriteLn('TAK')
  else
    WriteLn('NIE');
end.
