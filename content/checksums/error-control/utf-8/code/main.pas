// UTF-8: koduje punkty kodowe i dekoduje bajty, sprawdzając ich poprawność.
// Wejście: q, a potem q poleceń, np. „K U+0142” (koduj), „D C582” (dekoduj).
// Wyjście: dla K bajty, dla D punkty kodowe; BRAK dla niepoprawnych danych.
program Main;

{$mode objfpc}{$H+}

uses
  SysUtils;

const
  // Prefiks bajtu początkowego dla każdej długości zapisu.
  Prefixes: array[1..4] of Byte = ($00, $C0, $E0, $F0);

type
  TCodePoints = array of Integer;

// Zwraca 0 dla surogatów i numerów spoza zakresu.
function GetEncodedLength(CodePoint: Integer): Integer;
begin
  case CodePoint of
    $0..$7F: Result := 1;
    $80..$7FF: Result := 2;
    $800..$D7FF, $E000..$FFFF: Result := 3;
    $10000..$10FFFF: Result := 4;
  else
    Result := 0;
  end;
end;

// Zwraca 0, gdy bajt nie ma żadnego z prefiksów początkowych.
function GetDeclaredLength(Lead: Byte): Integer;
begin
  case Lead of
    $00..$7F: Result := 1;
    $C0..$DF: Result := 2;
    $E0..$EF: Result := 3;
    $F0..$F7: Result := 4;
  else
    Result := 0;
  end;
end;

function TryEncodeUtf8(CodePoint: Integer; out Bytes: TBytes): Boolean;
var
  K, I: Integer;
begin
  Bytes := nil;
  K := GetEncodedLength(CodePoint);
  if K = 0 then
    Exit(False);
  SetLength(Bytes, K);
  for I := K - 1 downto 1 do
  begin
    Bytes[I] := $80 or (CodePoint and $3F);
    CodePoint := CodePoint shr 6;
  end;
  Bytes[0] := Prefixes[K] or CodePoint;
  Result := True;
end;

function TryDecodeUtf8(const Bytes: TBytes;
  out CodePoints: TCodePoints): Boolean;
var
  Count, Start, K, I, CodePoint: Integer;
begin
  CodePoints := nil;
  SetLength(CodePoints, Length(Bytes));
  Count := 0;
  Start := 0;
  while Start < Length(Bytes) do
  begin
    K := GetDeclaredLength(Bytes[Start]);
    if (K = 0) or (Start + K > Length(Bytes)) then
      Exit(False);
    CodePoint := Bytes[Start] - Prefixes[K];
    for I := Start + 1 to Start + K - 1 do
    begin
      if (Bytes[I] and $C0) <> $80 then
        Exit(False);
      CodePoint := (CodePoint shl 6) or (Bytes[I] and $3F);
    end;
    // Jeden warunek odrzuca zbyt długi zapis i niedozwolony numer.
    if GetEncodedLength(CodePoint) <> K then
      Exit(False);
    CodePoints[Count] := CodePoint;
    Inc(Count);
    Inc(Start, K);
  end;
  SetLength(CodePoints, Count);
  Result := True;
end;

function AnswerEncodeQuery(const Argument: string): string;
var
  Bytes: TBytes;
  Value: Byte;
begin
  if not TryEncodeUtf8(StrToInt('$' + Argument.Substring(2)), Bytes) then
    Exit('BRAK');
  Result := '';
  for Value in Bytes do
    Result := Result + IntToHex(Value, 2);
end;

function AnswerDecodeQuery(const Argument: string): string;
var
  Bytes: TBytes = nil;
  CodePoints: TCodePoints;
  I, CodePoint: Integer;
begin
  SetLength(Bytes, Length(Argument) div 2);
  for I := 0 to High(Bytes) do
    Bytes[I] := StrToInt('$' + Argument.Substring(2 * I, 2));
  if not TryDecodeUtf8(Bytes, CodePoints) then
    Exit('BRAK');
  Result := '';
  for CodePoint in CodePoints do
    Result := Result + ' U+' + IntToHex(CodePoint, 4);
  Result := TrimLeft(Result);
end;

var
  QueryCount, I: Integer;
  Command: Char;
  Argument: string;
begin
  ReadLn(QueryCount);
  for I := 1 to QueryCount do
  begin
    ReadLn(Command, Argument);
    if Command = 'K' then
      WriteLn(AnswerEncodeQuery(Trim(Argument)))
    else
      WriteLn(AnswerDecodeQuery(Trim(Argument)));
  end;
end.
