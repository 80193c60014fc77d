// Wzór Zellera: wyznacza dzień tygodnia w kalendarzu gregoriańskim.
// Wejście: q, a potem q dat w postaci: dzień, miesiąc, rok.
// Wyjście: dla każdej daty numer od 1 (poniedziałek) do 7 (niedziela).
program Main;

{$mode objfpc}{$H+}

function GetDayOfWeek(Day, Month, Year: Integer): Integer;
var
  MonthShift, YearShift, DaysSinceSaturday: Integer;
begin
  // Styczeń i luty to miesiące 13 i 14 poprzedniego roku.
  if Month <= 2 then
  begin
    Inc(Month, 12);
    Dec(Year);
  end;
  MonthShift := 13 * (Month + 1) div 5;
  YearShift := Year + Year div 4 - Year div 100 + Year div 400;
  DaysSinceSaturday := (Day + MonthShift + YearShift) mod 7;
  // Sobota wypada pięć dni po poniedziałku, od którego numerujemy.
  Result := (DaysSinceSaturday + 5) mod 7 + 1;
end;

var
  DateCount, Day, Month, Year, I: Integer;
begin
  Read(DateCount);
  for I := 1 to DateCount do
  begin
    Read(Day, Month, Year);
    WriteLn(GetDayOfWeek(Day, Month, Year));
  end;
end.
