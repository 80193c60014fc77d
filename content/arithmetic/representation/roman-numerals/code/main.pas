// Liczby rzymskie: zamienia liczby na zapis rzymski i z powrotem.
// Wejście: q, a potem q wierszy z liczbą albo zapisem rzymskim.
// Wyjście: wynik każdej zamiany albo BRAK dla błędnych danych.
program Main;

{$mode objfpc}{$H+}

uses
  SysUtils;

const
  Symbols: array[0..12] of string = (
    'M', 'CM', 'D', 'CD', 'C', 'XC', 'L', 'XL', 'X', 'IX', 'V', 'IV', 'I');
  Values: array[0..12] of Integer = (
    1000, 900, 500, 400, 100, 90, 50, 40, 10, 9, 5, 4, 1);

// Zwraca False, gdy N nie ma zapisu rzymskiego.
function ToRoman(N: Integer; out Numeral: string): Boolean;
var
  I: Integer;
begin
  Numeral := '';
  if (N < 1) or (N > 3999) then
    Exit(False);
  for I := 0 to High(Symbols) do
    while N >= Values[I] do
    begin
      Numeral := Numeral + Symbols[I];
      Dec(N, Values[I]);
    end;
  Result := True;
end;

function GetLetterValue(Letter: Char): Integer;
var
  I: Integer;
begin
  for I := 0 to High(Symbols) do
    if Symbols[I] = Letter then
      Exit(Values[I]);
  Result := 0;
end;

// Zwraca False, gdy zapis jest niepoprawny.
function FromRoman(const Numeral: string; out Total: Integer): Boolean;
var
  I, Value: Integer;
  Canonical: string;
begin
  Total := 0;
  for I := 1 to Length(Numeral) do
  begin
    Value := GetLetterValue(Numeral[I]);
    if (I < Length(Numeral)) and (Value < GetLetterValue(Numeral[I + 1])) then
      Dec(Total, Value)
    else
      Inc(Total, Value);
  end;
  // Zamiana powrotna odrzuca obce litery i zapisy takie jak IC.
  Result := ToRoman(Total, Canonical) and (Canonical = Numeral);
end;

var
  QueryCount, I, Value: Integer;
  Query, Numeral: string;
begin
  ReadLn(QueryCount);
  for I := 1 to QueryCount do
  begin
    ReadLn(Query);
    Query := Trim(Query);
    if Query[1] in ['A'..'Z'] then
    begin
      if FromRoman(Query, Value) then
        WriteLn(Value)
      else
        WriteLn('BRAK');
    end
    else if ToRoman(StrToInt(Query), Numeral) then
      WriteLn(Numeral)
    else
      WriteLn('BRAK');
  end;
end.
