' Algorytm LZW z kodami 12-bitowymi: kompresja i dekompresja.
' Wejście: jeden wiersz znaków ASCII.
' Wyjście: kody fraz, a pod nimi zdekodowany tekst.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Text
Imports Microsoft.VisualBasic

Module Program
    Const AlphabetSize As Integer = 256
    Const MaxCodeCount As Integer = 4096

    Function EncodeLzw(text As String) As List(Of Integer)
        Dim codes As New List(Of Integer)
        If text.Length = 0 Then Return codes
        ' Kodowi frazy i znakowi przypisuje kod frazy o ten znak dłuższej.
        Dim dictionary As New Dictionary(Of (Integer, Char), Integer)
        Dim current = AscW(text(0))
        For Each symbol In text.Substring(1)
            Dim key = (current, symbol)
            If dictionary.ContainsKey(key) Then
                current = dictionary(key)
            Else
                codes.Add(current)
                Dim nextCode = AlphabetSize + dictionary.Count
                If nextCode < MaxCodeCount Then dictionary.Add(key, nextCode)
                current = AscW(symbol)
            End If
        Next
        codes.Add(current)
        Return codes
    End Function

    Function DecodeLzw(codes As IEnumerable(Of Integer)) As String
        Dim phrases As New List(Of String)
        For code = 0 To AlphabetSize - 1
            phrases.Add(ChrW(code))
        Next
        Dim text As New StringBuilder()
        Dim previous = ""
        For Each code In codes
            ' Nieznany kod to poprzednia fraza i jej pierwszy znak.
            Dim isKnown = code < phrases.Count
            Dim phrase = If(isKnown, phrases(code), previous & previous(0))
            text.Append(phrase)
            If previous.Length > 0 AndAlso phrases.Count < MaxCodeCount Then
                phrases.Add(previous & phrase(0))
            End If
            previous = phrase
        Next
        Return text.ToString()
    End Function

    Sub Main()
        Dim codes = EncodeLzw(If(Console.ReadLine(), ""))
        Console.WriteLine(String.Join(" ", codes))
        Console.WriteLine(DecodeLzw(codes))
    End Sub
End Module
