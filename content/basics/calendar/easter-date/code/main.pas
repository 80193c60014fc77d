// Metoda Gaussa: wyznacza datę Wielkanocy w kalendarzu gregoriańskim.
// Wejście: q, a potem q lat, od roku 1583 wzwyż.
// Wyjście: dla każdego roku dzień i miesiąc Wielkanocy.
program Main;

{$mode objfpc}{$H+}

type
  TEasterDate = record
    Day, Month: Integer;
  end;

function GetEasterDate(Year: Integer): TEasterDate;
var
  Century, SolarCorrection, LunarCorrection, MoonShift, WeekShift: Integer;
  A, D, E, MarchDay: Integer;
begin
  // Przesunięcia pełni i dni tygodnia (M i N) zależą tylko od stulecia.
  Century := Year div 100;
  SolarCorrection := Century - Century div 4;
  LunarCorrection := (8 * Century + 13) div 25;
  MoonShift := (15 + SolarCorrection - LunarCorrection) mod 30;
  WeekShift := (4 + SolarCorrection) mod 7;

  // Pełnia paschalna wypada D dni po 21 marca.
  A := Year mod 19;
  D := (19 * A + MoonShift) mod 30;
  // Nie może wypaść po 18 kwietnia ani powtórzyć daty w cyklu 19 lat.
  if (D = 29) or ((D = 28) and (A > 10)) then
    Dec(D);

  // Od dnia po pełni do niedzieli brakuje E dni.
  E := (2 * (Year mod 4) + 4 * (Year mod 7) + 6 * D + WeekShift) mod 7;
  MarchDay := 22 + D + E;
  if MarchDay <= 31 then
  begin
    Result.Day := MarchDay;
    Result.Month := 3;
  end
  else
  begin
    Result.Day := MarchDay - 31;
    Result.Month := 4;
  end;
end;

var
  YearCount, Year, I: Integer;
  Easter: TEasterDate;
begin
  Read(YearCount);
  for I := 1 to YearCount do
  begin
    Read(Year);
    Easter := GetEasterDate(Year);
    WriteLn(Easter.Day, ' ', Easter.Month);
  end;
end.
