' Kodowanie Shannona-Fano: kod z podziałów znaków na grupy o bliskich sumach.
' Wejście: wiersz znaków ASCII.
' Wyjście: k, potem k wierszy „znak słowo”, bity i odczytany z nich tekst.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Linq
Imports System.Text

Class Code
    Public Property Symbol As Char
    Public Property Count As Integer
    Public Property Codeword As String
End Class

Module Program
    Function BuildShannonFanoCodes(text As String) As List(Of Code)
        Dim sorted =
            From symbol In text
            Group By symbol Into Count()
            Order By Count Descending, symbol
            Select New Code With {.Symbol = symbol, .Count = Count}
        Dim codes As List(Of Code) = sorted.ToList()
        AssignCodes(codes, "")
        Return codes
    End Function

    Sub AssignCodes(group As List(Of Code), prefix As String)
        If group.Count = 1 Then
            ' Jedyny znak tekstu nie przechodzi żadnego podziału i dostaje 0.
            group(0).Codeword = If(prefix.Length = 0, "0", prefix)
        ElseIf group.Count > 1 Then
            Dim split As Integer = FindSplit(group)
            AssignCodes(group.Take(split).ToList(), prefix & "0")
            AssignCodes(group.Skip(split).ToList(), prefix & "1")
        End If
    End Sub

    Function FindSplit(group As List(Of Code)) As Integer
        Dim total As Integer = group.Sum(Function(code) code.Count)
        Dim leftSum As Integer = group(0).Count
        Dim split As Integer = 1
        ' Przesuwamy granicę, dopóki zmniejsza to różnicę sum obu części.
        While 2 * leftSum + group(split).Count < total
            leftSum += group(split).Count
            split += 1
        End While
        Return split
    End Function

    Function EncodeText(text As String, codes As List(Of Code)) As String
        Dim bySymbol = codes.ToDictionary(Function(code) code.Symbol)
        Dim codewords = From symbol In text Select bySymbol(symbol).Codeword
        Return String.Concat(codewords)
    End Function

    Function DecodeBits(bits As String, codes As List(Of Code)) As String
        Dim byCodeword = codes.ToDictionary(Function(code) code.Codeword)
        Dim text As New StringBuilder
        Dim prefix As String = ""
        For Each bit As Char In bits
            prefix &= bit
            ' W kodzie prefiksowym pierwsze pasujące słowo jest jedynym.
            Dim match As Code = Nothing
            If byCodeword.TryGetValue(prefix, match) Then
                text.Append(match.Symbol)
                prefix = ""
            End If
        Next
        Return text.ToString()
    End Function

    Sub Main()
        Dim text As String = If(Console.ReadLine(), "")
        Dim codes As List(Of Code) = BuildShannonFanoCodes(text)
        Dim bits As String = EncodeText(text, codes)
        Console.WriteLine(codes.Count)
        For Each code As Code In codes
            Console.WriteLine($"{code.Symbol} {code.Codeword}")
        Next
        Console.WriteLine(bits)
        Console.WriteLine(DecodeBits(bits, codes))
    End Sub
End Module
