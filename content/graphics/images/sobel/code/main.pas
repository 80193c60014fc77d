// Operator Sobela: wyznacza siłę krawędzi w każdym pikselu obrazu.
// Wejście: obraz w tekstowym formacie PGM (P2).
// Wyjście: obraz PGM z długościami gradientu podzielonymi przez 4.
program Main;

{$mode objfpc}{$H+}

uses
  Math, SysUtils;

type
  TImage = array of array of Integer;

// Powielamy skrajne piksele, żeby brzeg obrazu nie udawał krawędzi.
function GetPixel(const Image: TImage; Y, X: Integer): Integer;
begin
  Y := EnsureRange(Y, 0, High(Image));
  X := EnsureRange(X, 0, High(Image[Y]));
  Result := Image[Y, X];
end;

function ComputeMagnitude(const Image: TImage; Y, X: Integer): Double;
const
  Weights: array[-1..1] of Integer = (1, 2, 1);
var
  Gx, Gy, I: Integer;
begin
  Gx := 0;
  Gy := 0;
  for I := -1 to 1 do
  begin
    Inc(Gx, Weights[I] * GetPixel(Image, Y + I, X + 1));
    Dec(Gx, Weights[I] * GetPixel(Image, Y + I, X - 1));
    Inc(Gy, Weights[I] * GetPixel(Image, Y + 1, X + I));
    Dec(Gy, Weights[I] * GetPixel(Image, Y - 1, X + I));
  end;
  Result := Sqrt(Sqr(Gx) + Sqr(Gy));
end;

function ApplySobel(const Image: TImage; MaxValue: Integer): TImage;
var
  Strength: Double;
  Y, X: Integer;
begin
  Result := nil;
  SetLength(Result, Length(Image), Length(Image[0]));
  for Y := 0 to High(Image) do
    for X := 0 to High(Image[Y]) do
    begin
      // Dzielimy przez sumę wag 1 + 2 + 1, by wrócić do skali jasności.
      Strength := ComputeMagnitude(Image, Y, X) / 4;
      Result[Y, X] := Min(Floor(Strength + 0.5), MaxValue);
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
  Image, Edges: TImage;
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
  Edges := ApplySobel(Image, MaxValue);
  WriteLn(Signature);
  WriteLn(Width, ' ', Height);
  WriteLn(MaxValue);
  for Y := 0 to Height - 1 do
  begin
    for X := 0 to Width - 2 do
      Write(Edges[Y, X], ' ');
    WriteLn(Edges[Y, Width - 1]);
  end;
end.
