// Wyrównywanie histogramu: rozkłada jasności pikseli na całą skalę.
// Wejście: obraz w tekstowym formacie PGM (P2).
// Wyjście: obraz PGM o wyrównanym histogramie.
program Main;

{$mode objfpc}{$H+}

uses
  SysUtils;

type
  THistogram = array[Byte] of Integer;

// Zmienia niepusty obraz w miejscu.
procedure EqualizeHistogram(var Pixels: array of Byte; MaxValue: Integer);
var
  Histogram: THistogram;
  Table: array[Byte] of Byte;
  Darkest, BrighterCount, V, I: Integer;
  Rank: Int64;
begin
  Histogram := Default(THistogram);
  for V in Pixels do
    Inc(Histogram[V]);
  Darkest := 0;
  while Histogram[Darkest] = 0 do
    Inc(Darkest);
  BrighterCount := Length(Pixels) - Histogram[Darkest];
  // W jednolitym obrazie nie ma czego rozsuwać.
  if BrighterCount = 0 then
    Exit;
  Table[Darkest] := 0;
  Rank := 0;
  for V := Darkest + 1 to MaxValue do
  begin
    Inc(Rank, Histogram[V]);
    // Dodanie połowy dzielnika zaokrągla iloraz do najbliższej liczby.
    Table[V] := (MaxValue * Rank + BrighterCount div 2) div BrighterCount;
  end;
  for I := 0 to High(Pixels) do
    Pixels[I] := Table[Pixels[I]];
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
  Width, Height, MaxValue, I: Integer;
begin
  Signature := ReadToken;
  Width := StrToInt(ReadToken);
  Height := StrToInt(ReadToken);
  MaxValue := StrToInt(ReadToken);
  SetLength(Pixels, Width * Height);
  for I := 0 to High(Pixels) do
    Pixels[I] := StrToInt(ReadToken);
  EqualizeHistogram(Pixels, MaxValue);
  WriteLn(Signature);
  WriteLn(Width, ' ', Height);
  WriteLn(MaxValue);
  for I := 0 to High(Pixels) do
    if (I + 1) mod Width = 0 then
      WriteLn(Pixels[I])
    else
      Write(Pixels[I], ' ');
end.
