' Kodowanie długości serii (RLE): koduje napis i odtwarza go z kodu.
' Wejście: jeden wiersz znaków ASCII.
' Wyjście: pary (długość,znak), a pod nimi zdekodowany napis.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Linq
Imports System.Text

Module Program
    ' Długość serii ma się zmieścić w jednym bajcie.
    Const MaxRunLength As Integer = Byte.MaxValue

    Structure Run
        Public Count As Integer
        Public Symbol As Char
    End Structure

    Function EncodeRunLength(text As String) As List(Of Run)
        Dim runs As New List(Of Run)
        Dim runStart = 0
        While runStart < text.Length
            Dim symbol = text(runStart)
            Dim limit = Math.Min(text.Length, runStart + MaxRunLength)
            Dim runEnd = runStart + 1
            While runEnd < limit AndAlso text(runEnd) = symbol
                runEnd += 1
            End While
            Dim count = runEnd - runStart
            runs.Add(New Run With {.Count = count, .Symbol = symbol})
            ' Znak, który nie wszedł do serii, rozpoczyna następną.
            runStart = runEnd
        End While
        Return runs
    End Function

    Function DecodeRunLength(runs As IEnumerable(Of Run)) As String
        Dim text As New StringBuilder()
        For Each run As Run In runs
            text.Append(run.Symbol, run.Count)
        Next
        Return text.ToString()
    End Function

    Sub Main()
        Dim runs = EncodeRunLength(If(Console.ReadLine(), ""))

        Dim labels = runs.Select(Function(run) $"({run.Count},{run.Symbol})")
        Console.WriteLine(String.Join(" ", labels))
        Console.WriteLine(DecodeRunLength(runs))
    End Sub
End Module
