// Szyfr Vernama: xor wiadomości z niezużytymi jeszcze bajtami klucza.
// Wejście: klucz, q, a potem q wiadomości; bajty zapisane szesnastkowo.
// Wyjście: wynik dla każdej wiadomości albo BRAK, gdy klucza nie wystarcza.
program Main;

{$mode objfpc}{$H+}

uses
  SysUtils;

type
  TOneTimePad = record
    Key: TBytes;
    UsedCount: Integer;
  end;

// Szyfruje lub odszyfrowuje w miejscu. Bez zapasu klucza zwraca False.
function XorMessage(var Pad: TOneTimePad; var Message: TBytes): Boolean;
var
  I: Integer;
begin
  if Length(Message) > Length(Pad.Key) - Pad.UsedCount then
    Exit(False);
  for I := 0 to High(Message) do
    Message[I] := Message[I] xor Pad.Key[Pad.UsedCount + I];
  // Licznik tylko rośnie, więc żaden bajt klucza nie posłuży dwa razy.
  Inc(Pad.UsedCount, Length(Message));
  Result := True;
end;

function ReadHex: TBytes;
var
  Line: string;
  I: Integer;
begin
  ReadLn(Line);
  Line := Trim(Line);
  Result := nil;
  SetLength(Result, Length(Line) div 2);
  for I := 0 to High(Result) do
    Result[I] := StrToInt('$' + Copy(Line, 2 * I + 1, 2));
end;

procedure PrintHex(const Bytes: TBytes);
var
  Value: Byte;
begin
  for Value in Bytes do
    Write(LowerCase(IntToHex(Value, 2)));
  WriteLn;
end;

var
  Pad: TOneTimePad;
  Message: TBytes;
  MessageCount, I: Integer;
begin
  Pad.Key := ReadHex;
  Pad.UsedCount := 0;
  ReadLn(MessageCount);
  for I := 1 to MessageCount do
  begin
    Message := ReadHex;
    if XorMessage(Pad, Message) then
      PrintHex(Message)
    else
      WriteLn('BRAK');
  end;
end.
