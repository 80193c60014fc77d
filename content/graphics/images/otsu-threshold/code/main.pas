// Metoda Otsu: dobiera próg i zamienia obraz na czarno-biały.
// Wejście: obraz w tekstowym formacie PGM (P2).
// Wyjście: czarno-biały obraz PGM z progiem t w komentarzu.
program Main;

{$mode objfpc}{$H+}

uses
  SysUtils;

const
  TieTolerance = 1e-14;

type
  THistogram = array[Byte] of Int64;

function FindOtsuThreshold(const Pixels: array of Byte): Integer;
var
  Histogram: THistogram;
  TotalSum, DarkCount, DarkSum, LightCount, LightSum: Int64;
  Difference, Score, BestScore: Double;
  Value, T: Byte;
begin
  Histogram := Default(THistogram);
  TotalSum := 0;
  for Value in Pixels do
  begin
    Inc(Histogram[Value]);
    Inc(TotalSum, Value);
  end;
  DarkCount := 0;
  DarkSum := 0;
  BestScore := 0;
  Result := 0;
  for T := 0 to High(Histogram) do
  begin
    // Klasa ciemna obejmuje jasności od 0 do T włącznie.
    Inc(DarkCount, Histogram[T]);
    Inc(DarkSum, T * Histogram[T]);
    LightCount := Length(Pixels) - DarkCount;
    LightSum := TotalSum - DarkSum;
    if (DarkCount = 0) or (LightCount = 0) then
      Continue;
    // Kwadrat tej różnicy może nie zmieścić się w 64 bitach.
    Difference := DarkCount * LightSum - LightCount * DarkSum;
    Score := Sqr(Difference) / (DarkCount * LightCount);
    // Margines sprawia, że o remisie nie rozstrzyga zaokrąglenie.
    if Score > BestScore * (1 + TieTolerance) then
    begin
      BestScore := Score;
      Result := T;
    end;
  end;
end;

function ReadToken: string;
const
  Separators = [#9..#13, ' ', '#'];
var
  Character: Char;
begin
  Result := '';
  while not Eof do
  begin
    Read(Character);
    // Komentarz w pliku PGM trwa od znaku # do końca wiersza.
    if Character = '#' then
      ReadLn;
    if not (Character in Separators) then
      Result := Result + Character
    else if Result <> '' then
      Exit;
  end;
end;

var
  Signature: string;
  Pixels: array of Byte;
  Width, Height, MaxValue, Threshold, I: Integer;
begin
  Signature := ReadToken;
  Width := StrToInt(ReadToken);
  Height := StrToInt(ReadToken);
  MaxValue := StrToInt(ReadToken);
  SetLength(Pixels, Width * Height);
  for I := 0 to High(Pixels) do
    Pixels[I] := StrToInt(ReadToken);
  Threshold := FindOtsuThreshold(Pixels);
  WriteLn(Signature);
  WriteLn('# t = ', Threshold);
  WriteLn(Width, ' ', Height);
  WriteLn(MaxValue);
  for I := 0 to High(Pixels) do
  begin
    if Pixels[I] <= Threshold then
      Write(0)
    else
      Write(MaxValue);
    if (I + 1) mod Width = 0 then
      WriteLn
    else
      Write(' ');
  end;
end.
