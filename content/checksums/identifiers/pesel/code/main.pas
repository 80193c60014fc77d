// Numer PESEL: sprawdza poprawność, odczytuje datę urodzenia i płeć.
// Wejście: q, a potem q numerów w osobnych wierszach.
// Wyjście: dla każdego numeru data RRRR-MM-DD i płeć (K, M) albo NIE.
program Main;

{$mode objfpc}{$H+}

uses
  SysUtils;

const
  PeselLength = 11;
  Weights: array[1..PeselLength] of Integer = (1, 3, 7, 9, 1, 3, 7, 9, 1, 3, 1);
  Centuries: array[0..4] of Integer = (1900, 2000, 2100, 2200, 1800);

type
  TPerson = record
    BirthDate: TDateTime;
    Sex: Char;
  end;

function HasValidFormat(const Pesel: string): Boolean;
var
  Symbol: Char;
begin
  for Symbol in Pesel do
    if not (Symbol in ['0'..'9']) then
      Exit(False);
  Result := Length(Pesel) = PeselLength;
end;

function HasValidChecksum(const Pesel: string): Boolean;
var
  Sum, I: Integer;
begin
  Sum := 0;
  for I := 1 to PeselLength do
    Inc(Sum, Weights[I] * StrToInt(Pesel[I]));
  Result := Sum mod 10 = 0;
end;

// Pola Person mają sens tylko wtedy, gdy wynikiem jest prawda.
function ParsePesel(const Pesel: string; out Person: TPerson): Boolean;
var
  Year, MonthCode, Day: Integer;
begin
  if not HasValidFormat(Pesel) or not HasValidChecksum(Pesel) then
    Exit(False);
  // Iloraz z dzielenia kodu przez 20 wskazuje stulecie, a reszta miesiąc.
  MonthCode := StrToInt(Copy(Pesel, 3, 2));
  Year := Centuries[MonthCode div 20] + StrToInt(Copy(Pesel, 1, 2));
  Day := StrToInt(Copy(Pesel, 5, 2));
  // Znaki napisu mają indeksy od 1, więc płeć jest pod indeksem 10.
  if Odd(StrToInt(Pesel[10])) then
    Person.Sex := 'M'
  else
    Person.Sex := 'K';
  Result := TryEncodeDate(Year, MonthCode mod 20, Day, Person.BirthDate);
end;

var
  QueryCount, I: Integer;
  Pesel: string;
  Person: TPerson;
begin
  ReadLn(QueryCount);
  for I := 1 to QueryCount do
  begin
    ReadLn(Pesel);
    if ParsePesel(Pesel, Person) then
      WriteLn(FormatDateTime('yyyy-mm-dd', Person.BirthDate), ' ', Person.Sex)
    else
      WriteLn('NIE');
  end;
end.
