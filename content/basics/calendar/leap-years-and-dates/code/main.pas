// Różnica dat: liczy dni między datami kalendarza gregoriańskiego.
// Wejście: q, a potem q par dat, każda data jako dzień, miesiąc i rok.
// Wyjście: dla każdej pary liczba dni albo BRAK, gdy data jest błędna.
program Main;

{$mode objfpc}{$H+}

const
  MonthLengths: array[1..12] of Integer =
    (31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31);

type
  TCalendarDate = record
    Day, Month, Year: Integer;
  end;

function IsLeapYear(Year: Integer): Boolean;
begin
  Result := ((Year mod 4 = 0) and (Year mod 100 <> 0)) or (Year mod 400 = 0);
end;

function GetMonthLength(Month, Year: Integer): Integer;
begin
  if (Month = 2) and IsLeapYear(Year) then
    Result := 29
  else
    Result := MonthLengths[Month];
end;

function IsValidDate(const Date: TCalendarDate): Boolean;
begin
  if (Date.Year < 1) or (Date.Month < 1) or (Date.Month > 12) then
    Exit(False);
  Result := (Date.Day >= 1) and
    (Date.Day <= GetMonthLength(Date.Month, Date.Year));
end;

// Dzień 1 stycznia roku 1 ma numer 1.
function GetDayNumber(const Date: TCalendarDate): Integer;
var
  Years, Days, Month: Integer;
begin
  Years := Date.Year - 1;
  Days := 365 * Years + Years div 4 - Years div 100 + Years div 400;
  // Dzień przestępny bieżącego roku wchodzi do sumy razem z lutym.
  for Month := 1 to Date.Month - 1 do
    Inc(Days, GetMonthLength(Month, Date.Year));
  Result := Days + Date.Day;
end;

function CountDaysBetween(const First, Second: TCalendarDate): Integer;
begin
  Result := GetDayNumber(Second) - GetDayNumber(First);
end;

var
  First, Second: TCalendarDate;
  QueryCount, I: Integer;
begin
  Read(QueryCount);
  for I := 1 to QueryCount do
  begin
    Read(First.Day, First.Month, First.Year);
    Read(Second.Day, Second.Month, Second.Year);
    if IsValidDate(First) and IsValidDate(Second) then
      WriteLn(CountDaysBetween(First, Second))
    else
      WriteLn('BRAK');
  end;
end.
