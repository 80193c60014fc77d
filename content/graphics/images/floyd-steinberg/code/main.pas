// Algorytm Floyda-Steinberga: oddaje szarości czarnymi i białymi pikselami.
// Wejście: obraz w tekstowym formacie PGM (P2).
// Wyjście: czarno-biały obraz PGM po rozproszeniu błędu.
program Main;

{$mode objfpc}{$H+}

uses
  SysUtils;

type
  TImage = array of array of Integer;

// Zmienia obraz w miejscu.
procedure ApplyFloydSteinberg(var Image: TImage; MaxValue: Integer);
var
  Errors, NextErrors: array of Double;
  Value, Error: Double;
  Width, Y, X: Integer;
begin
  Width := Length(Image[0]);
  // Kolumna X ma indeks X + 1, a skrajne pola leżą poza obrazem.
  Errors := nil;
  SetLength(Errors, Width + 2);
  for Y := 0 to High(Image) do
  begin
    // Po przypisaniu nil SetLength tworzy nową, wyzerowaną tablicę.
    NextErrors := nil;
    SetLength(NextErrors, Width + 2);
    for X := 0 to Width - 1 do
    begin
      Value := Image[Y, X] + Errors[X + 1];
      if Value < MaxValue / 2 then
        Image[Y, X] := 0
      else
        Image[Y, X] := MaxValue;
      // Błąd dostaje prawy sąsiad i trzej dolni, licząc od lewej.
      Error := Value - Image[Y, X];
      Errors[X + 2] := Errors[X + 2] + Error * 7 / 16;
      NextErrors[X] := NextErrors[X] + Error * 3 / 16;
      NextErrors[X + 1] := NextErrors[X + 1] + Error * 5 / 16;
      NextErrors[X + 2] := NextErrors[X + 2] + Error / 16;
    end;
    Errors := NextErrors;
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
  Image: TImage;
  Width, Height, MaxValue, Y, X: Integer;
begin
  Signature := ReadToken;
  Width := StrToInt(ReadToken);
  Height := StrToInt(ReadToken);
  MaxValue := StrToInt(ReadToken);
  SetLength(Image, Height, Width);
  for Y := 0 to Height - 1 do
    for X := 0 to Width - 1 do
      Image[Y, X] := StrToInt(ReadToken);
  ApplyFloydSteinberg(Image, MaxValue);
  WriteLn(Signature);
  WriteLn(Width, ' ', Height);
  WriteLn(MaxValue);
  for Y := 0 to Height - 1 do
  begin
    for X := 0 to Width - 2 do
      Write(Image[Y, X], ' ');
    WriteLn(Image[Y, Width - 1]);
  end;
end.
