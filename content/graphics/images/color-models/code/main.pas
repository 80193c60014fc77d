// Modele barw: przelicza barwę z RGB na HSV i CMYK oraz z powrotem.
// Wejście: q, a potem q wierszy: RGB r g b, HSV h s v albo CMYK c m y k.
// Wyjście: dla barwy RGB jej zapis w HSV i CMYK, dla pozostałych w RGB.
program Main;

{$mode objfpc}{$H+}

uses
  Math;

type
  TRgb = record
    R, G, B: Integer;
  end;

  THsv = record
    H, S, V: Double;
  end;

  TCmyk = record
    C, M, Y, K: Double;
  end;

function ConvertRgbToHsv(const Color: TRgb): THsv;
var
  Highest, Delta: Integer;
begin
  Highest := Max(Color.R, Max(Color.G, Color.B));
  Delta := Highest - Min(Color.R, Min(Color.G, Color.B));
  Result := Default(THsv);
  Result.V := Highest / 255;
  // Szarość nie ma odcienia, więc umownie zostawiamy 0.
  if Delta = 0 then
    Exit;
  Result.S := Delta / Highest;
  if Highest = Color.R then
    Result.H := 60 * (Color.G - Color.B) / Delta
  else if Highest = Color.G then
    Result.H := 120 + 60 * (Color.B - Color.R) / Delta
  else
    Result.H := 240 + 60 * (Color.R - Color.G) / Delta;
  if Result.H < 0 then
    Result.H := Result.H + 360;
end;

function RoundChannels(R, G, B: Double): TRgb;
begin
  Result.R := Trunc(R + 0.5);
  Result.G := Trunc(G + 0.5);
  Result.B := Trunc(B + 0.5);
end;

function ConvertHsvToRgb(const Color: THsv): TRgb;
var
  Highest, Lowest, Offset: Double;
  Sector: Integer;
begin
  Highest := 255 * Color.V;
  Lowest := Highest * (1 - Color.S);
  // W każdym wycinku koła barw zmienia się tylko środkowa składowa.
  Sector := Trunc(Color.H / 60);
  Offset := (Highest - Lowest) * (Color.H / 60 - Sector);
  case Sector mod 6 of
    0: Result := RoundChannels(Highest, Lowest + Offset, Lowest);
    1: Result := RoundChannels(Highest - Offset, Highest, Lowest);
    2: Result := RoundChannels(Lowest, Highest, Lowest + Offset);
    3: Result := RoundChannels(Lowest, Highest - Offset, Highest);
    4: Result := RoundChannels(Lowest + Offset, Lowest, Highest);
  else
    Result := RoundChannels(Highest, Lowest, Highest - Offset);
  end;
end;

function ConvertRgbToCmyk(const Color: TRgb): TCmyk;
var
  Highest: Integer;
begin
  Highest := Max(Color.R, Max(Color.G, Color.B));
  Result := Default(TCmyk);
  Result.K := 1 - Highest / 255;
  if Highest = 0 then
    Exit;
  Result.C := 1 - Color.R / Highest;
  Result.M := 1 - Color.G / Highest;
  Result.Y := 1 - Color.B / Highest;
end;

function ConvertCmykToRgb(const Color: TCmyk): TRgb;
var
  Highest: Double;
begin
  Highest := 255 * (1 - Color.K);
  Result := RoundChannels(Highest * (1 - Color.C), Highest * (1 - Color.M),
    Highest * (1 - Color.Y));
end;

function ReadModelName: string;
var
  Letter: Char;
begin
  Result := '';
  Read(Letter);
  while Letter in ['A'..'Z'] do
  begin
    Result := Result + Letter;
    Read(Letter);
  end;
end;

procedure PrintRgb(const Color: TRgb);
begin
  WriteLn('RGB ', Color.R, ' ', Color.G, ' ', Color.B);
end;

var
  Rgb: TRgb;
  Hsv: THsv;
  Cmyk: TCmyk;
  QueryCount, I: Integer;
begin
  ReadLn(QueryCount);
  for I := 1 to QueryCount do
    case ReadModelName of
      'RGB':
        begin
          ReadLn(Rgb.R, Rgb.G, Rgb.B);
          with ConvertRgbToHsv(Rgb) do
            WriteLn('HSV ', H:0:3, ' ', S:0:3, ' ', V:0:3);
          with ConvertRgbToCmyk(Rgb) do
            WriteLn('CMYK ', C:0:3, ' ', M:0:3, ' ', Y:0:3, ' ', K:0:3);
        end;
      'HSV':
        begin
          ReadLn(Hsv.H, Hsv.S, Hsv.V);
          PrintRgb(ConvertHsvToRgb(Hsv));
        end;
      'CMYK':
        begin
          ReadLn(Cmyk.C, Cmyk.M, Cmyk.Y, Cmyk.K);
          PrintRgb(ConvertCmykToRgb(Cmyk));
        end;
    end;
end.
