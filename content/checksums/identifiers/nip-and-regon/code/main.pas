// Numery NIP i REGON: sprawdza cyfry kontrolne liczone modulo 11.
// Wejście: q, a potem q wierszy z numerami (spacje i kreski są pomijane).
// Wyjście: NIP, REGON albo NIE dla każdego wiersza.
program Main;

{$mode objfpc}{$H+}

uses
  SysUtils;

type
  TWeights = array of Integer;

const
  NipWeights: TWeights = (6, 5, 7, 2, 3, 4, 5, 6, 7);
  RegonWeights: TWeights = (8, 9, 2, 3, 4, 5, 6, 7);
  LocalWeights: TWeights = (2, 4, 8, 5, 0, 9, 7, 3, 6, 1, 2, 4, 8);

function HasDigitCount(const Number: string; Count: Integer): Boolean;
var
  Symbol: Char;
begin
  for Symbol in Number do
    if not (Symbol in ['0'..'9']) then
      Exit(False);
  Result := Length(Number) = Count;
end;

function ComputeRemainder(const Digits: string; Weights: TWeights): Integer;
var
  Sum, I: Integer;
begin
  Sum := 0;
  // Wagi mają indeksy od 0, a znaki napisu od 1.
  for I := 0 to High(Weights) do
    Inc(Sum, Weights[I] * StrToInt(Digits[I + 1]));
  Result := Sum mod 11;
end;

function IsValidNip(const Nip: string): Boolean;
begin
  // Reszta 10 nie jest równa żadnej cyfrze, więc taki numer odpada.
  Result := HasDigitCount(Nip, 10) and
    (ComputeRemainder(Nip, NipWeights) = StrToInt(Nip[10]));
end;

function HasRegonCheckDigit(const Regon: string; Weights: TWeights): Boolean;
var
  Expected: Integer;
begin
  // REGON zapisuje resztę 10 jako 0.
  Expected := ComputeRemainder(Regon, Weights) mod 10;
  Result := StrToInt(Regon[Length(Weights) + 1]) = Expected;
end;

function IsValidRegon(const Regon: string): Boolean;
begin
  if HasDigitCount(Regon, 9) then
    Exit(HasRegonCheckDigit(Regon, RegonWeights));
  // Numer jednostki lokalnej zaczyna się od pełnego numeru podmiotu.
  Result := HasDigitCount(Regon, 14) and
    HasRegonCheckDigit(Regon, RegonWeights) and
    HasRegonCheckDigit(Regon, LocalWeights);
end;

var
  QueryCount, I: Integer;
  Line, Number: string;
begin
  ReadLn(QueryCount);
  for I := 1 to QueryCount do
  begin
    ReadLn(Line);
    Number := Line.Replace(' ', '').Replace('-', '');
    if IsValidNip(Number) then
      WriteLn('NIP')
    else if IsValidRegon(Number) then
      WriteLn('REGON')
    else
      WriteLn('NIE');
  end;
end.
