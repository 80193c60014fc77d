' Modele barw: przelicza barwę z RGB na HSV i CMYK oraz z powrotem.
' Wejście: q, a potem q wierszy: RGB r g b, HSV h s v albo CMYK c m y k.
' Wyjście: dla barwy RGB jej zapis w HSV i CMYK, dla pozostałych w RGB.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Globalization

Module Program
    Function ConvertRgbToHsv(
        r As Integer, g As Integer, b As Integer
    ) As (H As Double, S As Double, V As Double)
        Dim high As Integer = Math.Max(r, Math.Max(g, b))
        Dim delta As Integer = high - Math.Min(r, Math.Min(g, b))
        ' Szarość nie ma odcienia, więc umownie przyjmujemy 0.
        If delta = 0 Then Return (0, 0, high / 255)
        Dim hue As Double
        If high = r Then
            hue = 60 * (g - b) / delta
        ElseIf high = g Then
            hue = 120 + 60 * (b - r) / delta
        Else
            hue = 240 + 60 * (r - g) / delta
        End If
        Return (If(hue < 0, hue + 360, hue), delta / high, high / 255)
    End Function

    Function RoundChannels(ParamArray channels As Double()) As Integer()
        Return Array.ConvertAll(channels, Function(x) CInt(Math.Floor(x + 0.5)))
    End Function

    Function ConvertHsvToRgb(h As Double, s As Double, v As Double) As Integer()
        Dim high As Double = 255 * v
        Dim low As Double = high * (1 - s)
        ' W każdym wycinku koła barw zmienia się tylko środkowa składowa.
        Dim sector As Integer = CInt(Math.Floor(h / 60))
        Dim offset As Double = (high - low) * (h / 60 - sector)
        Select Case sector Mod 6
            Case 0
                Return RoundChannels(high, low + offset, low)
            Case 1
                Return RoundChannels(high - offset, high, low)
            Case 2
                Return RoundChannels(low, high, low + offset)
            Case 3
                Return RoundChannels(low, high - offset, high)
            Case 4
                Return RoundChannels(low + offset, low, high)
            Case Else
                Return RoundChannels(high, low, high - offset)
        End Select
    End Function

    Function ConvertRgbToCmyk(
        r As Integer, g As Integer, b As Integer
    ) As (C As Double, M As Double, Y As Double, K As Double)
        Dim high As Integer = Math.Max(r, Math.Max(g, b))
        If high = 0 Then Return (0, 0, 0, 1)
        Return (1 - r / high, 1 - g / high, 1 - b / high, 1 - high / 255)
    End Function

    Function ConvertCmykToRgb(
        c As Double, m As Double, y As Double, k As Double
    ) As Integer()
        Dim high As Double = 255 * (1 - k)
        Return RoundChannels(high * (1 - c), high * (1 - m), high * (1 - y))
    End Function

    Sub PrintRgb(channels As Integer())
        Console.WriteLine("RGB " & String.Join(" ", channels))
    End Sub

    Sub PrintConversions(r As Integer, g As Integer, b As Integer)
        With ConvertRgbToHsv(r, g, b)
            Console.WriteLine($"HSV {.H:F3} {.S:F3} {.V:F3}")
        End With
        With ConvertRgbToCmyk(r, g, b)
            Console.WriteLine($"CMYK {.C:F3} {.M:F3} {.Y:F3} {.K:F3}")
        End With
    End Sub

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim readInt = Function() Integer.Parse(tokens.Dequeue())
        Dim readReal = Function() Double.Parse(tokens.Dequeue())
        Dim queryCount As Integer = readInt()
        For i As Integer = 1 To queryCount
            Select Case tokens.Dequeue()
                Case "RGB"
                    PrintConversions(readInt(), readInt(), readInt())
                Case "HSV"
                    PrintRgb(ConvertHsvToRgb(
                        readReal(), readReal(), readReal()))
                Case "CMYK"
                    PrintRgb(ConvertCmykToRgb(
                        readReal(), readReal(), readReal(), readReal()))
            End Select
        Next
    End Sub
End Module
