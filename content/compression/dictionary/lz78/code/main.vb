' Algorytm LZ78: dzieli tekst na frazy i odtwarza go z ich opisów.
' Wejście: jeden wiersz znaków ASCII.
' Wyjście: pary (numer frazy,znak), a pod nimi zdekodowany tekst.
Option Strict On

Imports System
Imports System.Collections.Generic

Module Program
    ' Numer wcześniejszej frazy (0 to fraza pusta) i dopisany do niej znak.
    Structure Token
        Public Prefix As Integer
        Public Symbol As Char

        Public Overrides Function ToString() As String
            Return $"({Prefix},{Symbol})"
        End Function
    End Structure

    Function EncodeLz78(text As String) As List(Of Token)
        Dim dictionary As New Dictionary(Of (Integer, Char), Integer)
        Dim tokens As New List(Of Token)
        Dim prefix = 0
        For i = 0 To text.Length - 1
            Dim key = (prefix, text(i))
            ' Ostatni znak zamyka parę nawet wtedy, gdy fraza jest znana.
            If dictionary.ContainsKey(key) AndAlso i < text.Length - 1 Then
                prefix = dictionary(key)
            Else
                tokens.Add(New Token With {.Prefix = prefix, .Symbol = text(i)})
                dictionary(key) = tokens.Count
                prefix = 0
            End If
        Next
        Return tokens
    End Function

    Function DecodeLz78(tokens As IEnumerable(Of Token)) As String
        Dim symbols As New List(Of Char)
        ' Frazę pamiętamy jako fragment już odtworzonego tekstu.
        Dim phrases As New List(Of (Start As Integer, Length As Integer))
        phrases.Add((0, 0))
        For Each token As Token In tokens
            Dim source = phrases(token.Prefix)
            phrases.Add((symbols.Count, source.Length + 1))
            symbols.AddRange(symbols.GetRange(source.Start, source.Length))
            symbols.Add(token.Symbol)
        Next
        Return New String(symbols.ToArray())
    End Function

    Sub Main()
        Dim tokens = EncodeLz78(If(Console.ReadLine(), ""))
        Console.WriteLine(String.Join(" ", tokens))
        Console.WriteLine(DecodeLz78(tokens))
    End Sub
End Module
