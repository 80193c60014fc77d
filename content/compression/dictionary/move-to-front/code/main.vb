' Kodowanie Move-To-Front: zamienia znaki na indeksy i z powrotem.
' Wejście: wiersz z alfabetem (ASCII) i wiersz z tekstem nad tym alfabetem.
' Wyjście: indeksy liczone od 0, a pod nimi zdekodowany tekst.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Text

Module Program
    ' Pozostałe znaki zachowują wzajemną kolejność.
    Sub MoveToFront(symbols As Char(), index As Integer)
        Dim symbol = symbols(index)
        Array.Copy(symbols, 0, symbols, 1, index)
        symbols(0) = symbol
    End Sub

    Function EncodeMtf(alphabet As String, text As String) As List(Of Integer)
        Dim symbols = alphabet.ToCharArray()
        Dim indexes As New List(Of Integer)
        For Each symbol In text
            Dim index = Array.IndexOf(symbols, symbol)
            indexes.Add(index)
            MoveToFront(symbols, index)
        Next
        Return indexes
    End Function

    Function DecodeMtf(
        alphabet As String, indexes As IEnumerable(Of Integer)
    ) As String
        ' Zaczynamy od tej samej listy co koder i powtarzamy jego ruchy.
        Dim symbols = alphabet.ToCharArray()
        Dim text As New StringBuilder()
        For Each index In indexes
            text.Append(symbols(index))
            MoveToFront(symbols, index)
        Next
        Return text.ToString()
    End Function

    Sub Main()
        Dim alphabet = If(Console.ReadLine(), "")
        Dim text = If(Console.ReadLine(), "")

        Dim indexes = EncodeMtf(alphabet, text)

        Console.WriteLine(String.Join(" ", indexes))
        Console.WriteLine(DecodeMtf(alphabet, indexes))
    End Sub
End Module
