// Algorytm LZ78: dzieli tekst na frazy i odtwarza go z ich opisów.
// Wejście: jeden wiersz znaków ASCII.
// Wyjście: pary (numer frazy,znak), a pod nimi zdekodowany tekst.
program Main;

{$mode objfpc}{$H+}

uses
  Generics.Collections;

type
  // Numer wcześniejszej frazy (0 to fraza pusta) i dopisany do niej znak.
  TToken = record
    Prefix: Integer;
    Symbol: Char;
  end;
  TTokens = array of TToken;
  TPhraseMap = specialize TDictionary<Int64, Integer>;
  // Dekoder pamięta frazę jako fragment już odtworzonego tekstu.
  TPhrase = record
    Start, Size: Integer;
  end;

function EncodeLz78(const Text: string): TTokens;
var
  Dictionary: TPhraseMap;
  Key: Int64;
  TokenCount, Prefix, Child, I: Integer;
begin
  Result := nil;
  SetLength(Result, Length(Text));
  TokenCount := 0;
  Prefix := 0;
  Dictionary := TPhraseMap.Create;
  try
    for I := 1 to Length(Text) do
    begin
      // Klucz łączy numer frazy i bajt znaku w jedną liczbę.
      Key := Int64(Prefix) * 256 + Ord(Text[I]);
      // Ostatni znak zamyka parę nawet wtedy, gdy fraza jest znana.
      if Dictionary.TryGetValue(Key, Child) and (I < Length(Text)) then
        Prefix := Child
      else
      begin
        Result[TokenCount].Prefix := Prefix;
        Result[TokenCount].Symbol := Text[I];
        Inc(TokenCount);
        Dictionary.AddOrSetValue(Key, TokenCount);
        Prefix := 0;
      end;
    end;
  finally
    Dictionary.Free;
  end;
  SetLength(Result, TokenCount);
end;

function DecodeLz78(const Tokens: TTokens): string;
var
  Phrases: array of TPhrase = nil;
  Source: TPhrase;
  J: Integer;
begin
  Result := '';
  SetLength(Phrases, Length(Tokens) + 1);
  Phrases[0].Start := 1;
  Phrases[0].Size := 0;
  for J := 0 to High(Tokens) do
  begin
    Source := Phrases[Tokens[J].Prefix];
    Phrases[J + 1].Start := Length(Result) + 1;
    Phrases[J + 1].Size := Source.Size + 1;
    Result := Result + Copy(Result, Source.Start, Source.Size);
    Result := Result + Tokens[J].Symbol;
  end;
end;

var
  Text: string;
  Tokens: TTokens;
  J: Integer;
begin
  ReadLn(Text);

  Tokens := EncodeLz78(Text);

  for J := 0 to High(Tokens) do
  begin
    if J > 0 then
      Write(' ');
    Write('(', Tokens[J].Prefix, ',', Tokens[J].Symbol, ')');
  end;
  WriteLn;
  WriteLn(DecodeLz78(Tokens));
end.
